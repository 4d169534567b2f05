import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { createChartRows } from '@/lib/patterns/chartScale';

/** The padding that `LineChart` puts around a plot without axis labels. It has no prop for it. */
export const PLOT_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };

const CHART_THEME = { background: 'transparent', plotBackground: 'transparent' };
const MIN_STROKE_WIDTH = 1;
const MAX_STROKE_WIDTH = 2.25;

function formatEmptyLabel() {
	return '';
}

export default function TrendLines({ pattern, axis, width, height }) {
	const { colors, getSubjectColors } = useTheme();
	const color = getSubjectColors(pattern.subject).chart;
	const rows = createChartRows(pattern, axis);
	// A stroke wider than half a week would fill the plot in a long range.
	const halfWeekWidth = width / rows.length / 2;
	const strokeWidth = Math.min(MAX_STROKE_WIDTH, Math.max(MIN_STROKE_WIDTH, halfWeekWidth));

	function renderDot({ dataIndex, x, y }) {
		if (dataIndex === pattern.trend.end.index) {
			return <Circle cx={x} cy={y} r={4.5} fill={color} stroke={colors.card} strokeWidth={1.5} />;
		}
		return rows[dataIndex].isIsolated && <Circle cx={x} cy={y} r={strokeWidth} fill={color} />;
	}

	return (
		<LineChart
			data={rows}
			xKey="index"
			series={[
				{ yKey: 'value', color, strokeWidth, dot: true },
				{
					yKey: 'fittedValue',
					color: colors.mutedForeground,
					strokeWidth: 1.25,
					strokeDasharray: [4, 4],
					dot: false,
				},
			]}
			width={width}
			height={height}
			theme={CHART_THEME}
			curve="linear"
			legend={false}
			labelStrategy="hide"
			yDomain={[axis.min, axis.max]}
			yAxisLabelWidth={0}
			formatYLabel={formatEmptyLabel}
			showHorizontalGridLines={false}
			renderDot={renderDot}
		/>
	);
}
