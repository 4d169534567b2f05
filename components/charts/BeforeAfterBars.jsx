import { View } from 'react-native';

import Bar from '@/components/charts/Bar';
import { SUBJECTS } from '@/constants/subjects';
import { useTheme } from '@/hooks/useTheme';
import { omitNulls } from '@/lib/arrays';

const CHART_HEIGHT = 44;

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
					maxHeight={CHART_HEIGHT}
					color={index < before.length ? colors.mutedChart : getSubjectColors(subject).chart}
					className={values.length === 2 ? 'w-8 rounded-md' : 'w-2.5 rounded max-[359px]:w-2'}
				/>
			))}
		</View>
	);
}
