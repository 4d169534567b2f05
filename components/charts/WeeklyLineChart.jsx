import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const PADDING = 7;
const LINE_WIDTH = 2;
const POINT_RADIUS = 2.5;
const CURRENT_POINT_RADIUS = 5;

function createScales({ domain, lastWeekIndex }, width, height) {
	const span = domain.max - domain.min;
	const getRatio = (value) => (span === 0 ? 0.5 : (domain.max - value) / span);
	return {
		getX: (weekIndex) => PADDING + (weekIndex / lastWeekIndex) * (width - 2 * PADDING),
		getY: (value) => PADDING + getRatio(value) * (height - 2 * PADDING),
	};
}

function Plot({ subject, series, width, height, hasPoints }) {
	const { colors, getSubjectColors } = useTheme();
	const color = getSubjectColors(subject).chart;
	const { segments, usualRange, current, lastWeekIndex } = series;
	const { getX, getY } = createScales(series, width, height);
	const currentX = getX(lastWeekIndex);
	// A week between two gaps has no line, so it always needs a point.
	const points = segments.filter((segment) => hasPoints || segment.length === 1).flat();

	return (
		<Svg width={width} height={height}>
			{usualRange && (
				<Rect
					y={getY(usualRange.max)}
					width={width}
					height={getY(usualRange.min) - getY(usualRange.max)}
					rx={5}
					fill={color}
					fillOpacity={0.16}
				/>
			)}
			{segments.map((segment) => (
				<Polyline
					key={segment[0].weekIndex}
					points={segment.map((point) => `${getX(point.weekIndex)},${getY(point.value)}`).join(' ')}
					fill="none"
					stroke={color}
					strokeWidth={LINE_WIDTH}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			))}
			{points.map(({ weekIndex, value }) => (
				<Circle
					key={weekIndex}
					cx={getX(weekIndex)}
					cy={getY(value)}
					r={POINT_RADIUS}
					fill={color}
				/>
			))}
			{current === null ? (
				<Line
					x1={currentX}
					x2={currentX}
					y2={height}
					stroke={colors.mutedForeground}
					strokeDasharray="3 3"
				/>
			) : (
				<Circle
					cx={currentX}
					cy={getY(current)}
					r={CURRENT_POINT_RADIUS}
					fill={color}
					stroke={colors.card}
					strokeWidth={LINE_WIDTH}
				/>
			)}
		</Svg>
	);
}

/** Draws the result of `createWeeklySeries`. `hasPoints` marks every week with a value. */
export default function WeeklyLineChart({ subject, series, height, hasPoints = false, className }) {
	const [width, setWidth] = useState(0);

	return (
		<View
			accessible
			role="img"
			aria-label={series.summary}
			className={className}
			style={{ height }}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			{width > 0 && (
				<Plot
					subject={subject}
					series={series}
					width={width}
					height={height}
					hasPoints={hasPoints}
				/>
			)}
		</View>
	);
}
