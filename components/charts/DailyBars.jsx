import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import Bar from '@/components/charts/Bar';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useTheme } from '@/hooks/useTheme';
import { omitNulls } from '@/lib/arrays';
import { formatSubjectValue } from '@/lib/subjectFormats';

const CHART_HEIGHT = 108;
// Seven labels share one row.
const MAX_LABEL_FONT_SCALE = 1.15;

function BaselineRule({ height }) {
	const { colors } = useTheme();

	return (
		<View className="absolute inset-x-0 h-0.5" style={{ bottom: height - 1 }}>
			<Svg width="100%" height={2}>
				<Line
					x2="100%"
					y1={1}
					y2={1}
					stroke={colors.foreground}
					strokeOpacity={0.7}
					strokeDasharray="4 4"
				/>
			</Svg>
		</View>
	);
}

/** Hours and minutes take a line each, because "5h 41m" fills a column on a small phone. */
function DayLabel({ initial, valueText }) {
	return (
		<View className="flex-1 items-center">
			<Text
				variant="caption"
				maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
				className="font-semibold"
			>
				{initial}
			</Text>
			<Text
				variant="caption"
				maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
				className="text-center text-[10px] leading-[14px] tracking-[-0.2px]"
			>
				{valueText?.replace(' ', '\n') ?? '–'}
			</Text>
		</View>
	);
}

/** `dailyValues` are seven numbers or nulls, Monday first. `dailyBaseline` is above 0, or null. */
export default function DailyBars({ subject, dailyValues, dailyBaseline }) {
	const { getSubjectColors } = useTheme();
	const { formatWeekday } = useDateFormats();
	const maxValue = Math.max(...omitNulls([...dailyValues, dailyBaseline]));
	const days = dailyValues.map((value, index) => ({
		name: formatWeekday(index + 1),
		initial: formatWeekday(index + 1, 'narrow'),
		value,
		valueText: value === null ? null : formatSubjectValue(subject, value),
	}));
	const summary = days
		.map(({ name, valueText }) => `${name}: ${valueText ?? 'no data'}.`)
		.join(' ');

	return (
		<View accessible role="img" aria-label={summary} className="gap-1.5">
			<View className="flex-row items-end" style={{ height: CHART_HEIGHT }}>
				{days.map(({ name, value }) => (
					<View key={name} className="flex-1 items-center">
						<Bar
							value={value}
							maxValue={maxValue}
							maxHeight={CHART_HEIGHT}
							color={getSubjectColors(subject).chart}
							className="w-7 rounded-md"
						/>
					</View>
				))}
				{dailyBaseline !== null && (
					<BaselineRule height={(dailyBaseline / maxValue) * CHART_HEIGHT} />
				)}
			</View>
			<View className="flex-row">
				{days.map((day) => (
					<DayLabel key={day.name} {...day} />
				))}
			</View>
		</View>
	);
}
