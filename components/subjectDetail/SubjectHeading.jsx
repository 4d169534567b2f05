import { View } from 'react-native';

import Headline from '@/components/report/Headline';
import SubjectRow from '@/components/SubjectRow';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { CHANGE_KINDS } from '@/constants/changeKinds';
import { SUBJECTS } from '@/constants/subjects';
import { useVersionDates } from '@/hooks/useVersionDates';
import { createValueHeadline, formatCoverage, formatCurrentValue } from '@/lib/findings/valueText';
import { isArea } from '@/lib/history';

export default function SubjectHeading({ finding, version }) {
	const dates = useVersionDates(version);
	const { subject, sleepBasis, kind, current } = finding;
	const hasValue = current !== null;

	return (
		<View className="gap-0.5">
			<SubjectRow subject={subject} sleepBasis={sleepBasis}>
				{hasValue && kind !== null && <Badge {...CHANGE_KINDS[kind]} />}
			</SubjectRow>
			{hasValue ? (
				<Headline
					{...createValueHeadline(finding)}
					numberVariant="heroNumber"
					wordVariant="heroNumber"
				/>
			) : (
				<Text variant="tabTitle" className="py-1.5 text-muted-foreground">
					{formatCurrentValue(finding)}
				</Text>
			)}
			<Text variant="secondary">
				{dates} · {isArea(subject) ? SUBJECTS[subject].question : formatCoverage(finding)}
			</Text>
		</View>
	);
}
