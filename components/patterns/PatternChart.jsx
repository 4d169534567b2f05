import { useWindowDimensions, View } from 'react-native';

import ChartLabel, { MAX_CHART_FONT_SCALE } from '@/components/patterns/ChartLabel';
import MomentMarkers from '@/components/patterns/MomentMarkers';
import TrendLines, { PLOT_PADDING } from '@/components/patterns/TrendLines';
import { isArea } from '@/lib/history';
import { computeValueAxis } from '@/lib/patterns/chartScale';
import { describePatternChart } from '@/lib/patterns/patternText';

// The padding of the screen and of the card, on both sides.
const HORIZONTAL_INSET = 64;
const CHART_HEIGHT = 116;
const METRIC_AXIS_WIDTH = 20;
const AREA_AXIS_WIDTH = 38;

export default function PatternChart({ pattern, moments, dateLabels }) {
	const { width: windowWidth, fontScale: systemFontScale } = useWindowDimensions();
	const fontScale = Math.min(systemFontScale, MAX_CHART_FONT_SCALE);
	const chartWidth = windowWidth - HORIZONTAL_INSET;
	const axisWidth = (isArea(pattern.subject) ? AREA_AXIS_WIDTH : METRIC_AXIS_WIDTH) * fontScale;
	const linesWidth = chartWidth - axisWidth;
	const plotWidth = linesWidth - PLOT_PADDING.left - PLOT_PADDING.right;
	const axis = computeValueAxis(pattern);
	const markers = moments.map(({ title, weekIndex }) => ({
		title,
		x: PLOT_PADDING.left + (plotWidth * weekIndex) / (pattern.values.length - 1),
	}));

	return (
		<View accessible role="img" aria-label={describePatternChart(pattern, moments)}>
			<View aria-hidden className="pointer-events-none">
				{markers.length > 0 && (
					<MomentMarkers
						markers={markers}
						chartWidth={chartWidth}
						lineLength={CHART_HEIGHT - PLOT_PADDING.bottom}
						fontScale={fontScale}
					/>
				)}
				<View>
					<TrendLines pattern={pattern} axis={axis} width={linesWidth} height={CHART_HEIGHT} />
					<View className="absolute bottom-1 right-0 top-2 items-end justify-between">
						<ChartLabel>{axis.maxLabel}</ChartLabel>
						<ChartLabel>{axis.minLabel}</ChartLabel>
					</View>
				</View>
				<View
					className="flex-row justify-between gap-2"
					style={{ width: plotWidth + 2 * PLOT_PADDING.left }}
				>
					{dateLabels.map((label, index) => (
						<ChartLabel key={index}>{label}</ChartLabel>
					))}
				</View>
			</View>
		</View>
	);
}
