import { View } from 'react-native';

import { SUBJECTS } from '@/constants/subjects';
import { useTheme } from '@/hooks/useTheme';
import { omitNulls } from '@/lib/beforeAfter';

const CHART_HEIGHT = 44;
const MISSING_BAR_HEIGHT = 20;
// A recorded zero stays visible as a line on the axis.
const MIN_BAR_HEIGHT = 2;

function Bar({ value, maxValue, color }) {
	if (value === null) {
		return (
			<View
				testID="missing-bar"
				className="w-2.5 max-[359px]:w-2 rounded border border-dashed border-muted-foreground"
				style={{ height: MISSING_BAR_HEIGHT }}
			/>
		);
	}
	const scaledHeight = value === 0 ? 0 : (value / maxValue) * CHART_HEIGHT;
	return (
		<View
			testID="bar"
			className="w-2.5 max-[359px]:w-2 rounded"
			style={{ height: Math.max(scaledHeight, MIN_BAR_HEIGHT), backgroundColor: color }}
		/>
	);
}

/** `before` and `after` are weekly values or null, oldest first. `summary` is spoken. */
export default function BeforeAfterBars({ subject, before, after, summary }) {
	const { colors, getSubjectColors } = useTheme();
	const values = [...before, ...after];
	// An area keeps its whole scale, so that a run of low answers does not fill the chart.
	const maxValue = SUBJECTS[subject].answerLabels?.length ?? Math.max(...omitNulls(values));

	return (
		<View
			accessible
			role="img"
			aria-label={summary}
			className="flex-row items-end gap-1.5 max-[359px]:gap-1"
			style={{ height: CHART_HEIGHT }}
		>
			{values.map((value, index) => (
				<Bar
					key={index}
					value={value}
					maxValue={maxValue}
					color={index < before.length ? colors.mutedChart : getSubjectColors(subject).chart}
				/>
			))}
		</View>
	);
}
