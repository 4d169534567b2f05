import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import ChartLabel from '@/components/patterns/ChartLabel';
import { FONT_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { layOutMomentLabels } from '@/lib/patterns/momentLabels';

const [, LABEL_LINE_HEIGHT] = FONT_SIZES.caption;
const LABEL_VERTICAL_PADDING = 2;

/** A row of labels. Each marker's line extends `lineLength` below the row, behind the chart. */
export default function MomentMarkers({ markers, chartWidth, lineLength, fontScale }) {
	const { colors } = useTheme();
	const { labels, lineCount } = layOutMomentLabels(markers, { chartWidth, fontScale });
	const linePositions = [...new Set(markers.map(({ x }) => x))];
	const height = lineCount * LABEL_LINE_HEIGHT * fontScale + 2 * LABEL_VERTICAL_PADDING;

	return (
		<>
			<View style={{ height }}>
				{labels.map(({ text, left, width }) => (
					<View
						key={left}
						className="absolute justify-center rounded-md bg-background px-1"
						style={{ left, width, height }}
					>
						<ChartLabel numberOfLines={lineCount} className="text-center">
							{text}
						</ChartLabel>
					</View>
				))}
			</View>
			<View className="absolute" style={{ top: height }}>
				<Svg width={chartWidth} height={lineLength}>
					{linePositions.map((x) => (
						<Line
							key={x}
							x1={x}
							x2={x}
							y1={0}
							y2={lineLength}
							stroke={colors.mutedForeground}
							strokeOpacity={0.7}
							strokeDasharray="2 3"
						/>
					))}
				</Svg>
			</View>
		</>
	);
}
