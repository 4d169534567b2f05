import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';
import { useDateFormats } from '@/hooks/useDateFormats';
import { DAYS_PER_WEEK } from '@/lib/weeks';

export default function WeekdayHeader() {
	const { formatWeekday } = useDateFormats();

	return (
		<View aria-hidden className="flex-row py-1">
			{Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => (
				<Text
					key={dayIndex}
					variant="caption"
					numberOfLines={1}
					maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					className="flex-1 text-center font-semibold"
				>
					{formatWeekday(dayIndex + 1, 'short')}
				</Text>
			))}
		</View>
	);
}
