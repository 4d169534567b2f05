import { router } from 'expo-router';

import BaselineWeeksCard from '@/components/subjectDetail/BaselineWeeksCard';
import DailyValuesCard from '@/components/subjectDetail/DailyValuesCard';
import ExplanationCard from '@/components/subjectDetail/ExplanationCard';
import SubjectHeading from '@/components/subjectDetail/SubjectHeading';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';

const WORKOUT_OPTIONS = [
	{ value: 'workout_count', label: 'Count', accessibilityLabel: 'Workout count' },
	{ value: 'workout_minutes', label: 'Time', accessibilityLabel: 'Workout time' },
];

export default function MetricDetail({ finding, report }) {
	return (
		<>
			{WORKOUT_OPTIONS.some(({ value }) => value === finding.subject) && (
				<SegmentedControl
					label="Workout measure"
					className="mb-1.5"
					options={WORKOUT_OPTIONS}
					value={finding.subject}
					onChange={(subject) => router.setParams({ subject })}
				/>
			)}
			<SubjectHeading finding={finding} version={report} />
			{finding.daysCovered > 0 && <DailyValuesCard finding={finding} />}
			<BaselineWeeksCard finding={finding} version={report} />
			<ExplanationCard finding={finding} report={report} />
			{report.isSourceDisconnected && (
				<Button
					variant="secondary"
					label="Connect health data"
					onPress={() => router.push('/permission')}
				/>
			)}
		</>
	);
}
