import DetailCard from '@/components/subjectDetail/DetailCard';
import { Text } from '@/components/ui/text';
import { explainFinding } from '@/lib/findings/explanation';

export default function ExplanationCard({ finding, report }) {
	const { title, paragraph } = explainFinding(finding, report);

	return (
		<DetailCard title={title}>
			<Text className="-mt-1 text-muted-foreground">{paragraph}</Text>
		</DetailCard>
	);
}
