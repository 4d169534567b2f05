import { View } from 'react-native';

import DetailCard from '@/components/subjectDetail/DetailCard';
import { Text } from '@/components/ui/text';
import { SUBJECTS } from '@/constants/subjects';
import { useTheme } from '@/hooks/useTheme';
import { useVersionDates } from '@/hooks/useVersionDates';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { getWeekDateRange, getWeekOffset } from '@/lib/weeks';

/** Marks the position of an answer among the five choices. */
function AnswerPosition({ area, value }) {
	const { getSubjectColors } = useTheme();
	const selectedStyle = { backgroundColor: getSubjectColors(area).chart };

	return (
		<View className="flex-row items-center">
			{SUBJECTS[area].answerLabels.map((label, index) => (
				<View key={label} className="w-5 items-center">
					{index + 1 === value ? (
						<View className="h-3.5 w-3.5 rounded-full" style={selectedStyle} />
					) : (
						<View className="h-1 w-1 rounded-full bg-muted-chart" />
					)}
				</View>
			))}
		</View>
	);
}

function AnswerRow({ area, weekId, value, versionNumber }) {
	const dates = useVersionDates({ weekId, ...getWeekDateRange(weekId) });
	const label = formatSubjectValue(area, value);

	return (
		<View
			accessible
			aria-label={`Version ${versionNumber}, ${dates}: ${label}`}
			className="flex-row items-center gap-3 border-t border-border pt-2.5"
		>
			<View className="flex-1">
				<Text variant="label">{label}</Text>
				<Text variant="caption">
					v{versionNumber} · {dates}
				</Text>
			</View>
			<AnswerPosition area={area} value={value} />
		</View>
	);
}

export default function RecentAnswersCard({ finding, version }) {
	const answers = [...finding.baselineWeeks, { weekId: version.weekId, value: finding.current }]
		.filter(({ value }) => value !== null)
		.reverse();
	if (answers.length === 0) {
		return null;
	}
	return (
		<DetailCard title="Recent answers">
			{answers.map((answer) => (
				<AnswerRow
					key={answer.weekId}
					area={finding.subject}
					versionNumber={version.versionNumber + getWeekOffset(version.weekId, answer.weekId)}
					{...answer}
				/>
			))}
		</DetailCard>
	);
}
