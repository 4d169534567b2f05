import DailyBars from '@/components/charts/DailyBars';
import DetailCard from '@/components/subjectDetail/DetailCard';
import { SUBJECTS } from '@/constants/subjects';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { DAYS_PER_WEEK } from '@/lib/weeks';

/** The baseline of a total is weekly, so its line is drawn at one day's share. */
function getDailyBaseline({ subject, baseline, referenceType }) {
	if (referenceType !== 'baseline') return { value: null, legend: null };
	const isTotal = SUBJECTS[subject].aggregation === 'total';
	const value = isTotal ? baseline / DAYS_PER_WEEK : baseline;
	return {
		value,
		legend: `- - Baseline ${formatSubjectValue(subject, value)}${isTotal ? ' a day' : ''}`,
	};
}

export default function DailyValuesCard({ finding }) {
	const { value, legend } = getDailyBaseline(finding);

	return (
		<DetailCard title="Day by day" caption={legend}>
			<DailyBars
				subject={finding.subject}
				dailyValues={finding.dailyValues}
				dailyBaseline={value}
			/>
		</DetailCard>
	);
}
