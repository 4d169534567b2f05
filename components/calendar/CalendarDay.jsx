import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';
import { useDateFormats } from '@/hooks/useDateFormats';
import { cn } from '@/lib/classNames';
import { formatInteger } from '@/lib/textFormats';

/** A `dayComponent`. It ignores the `state` prop, whose "today" comes from the system clock. */
export default function CalendarDay({ date, marking = {}, onPress }) {
	const { formatDate } = useDateFormats();
	const { selected: isSelected = false, today: isToday = false } = marking;
	const dateText = formatDate(date.dateString);

	return (
		<Pressable
			role="radio"
			aria-label={isToday ? `Today, ${dateText}` : dateText}
			aria-checked={isSelected}
			onPress={() => onPress(date)}
			className="h-11 items-center justify-center self-stretch active:opacity-50"
		>
			<View
				className={cn(
					'h-[38px] w-[38px] items-center justify-center overflow-hidden rounded-full',
					isSelected && 'bg-primary',
				)}
			>
				<Text
					maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					className={cn(
						isToday && 'font-semibold text-tint',
						isSelected && 'font-semibold text-primary-foreground',
					)}
				>
					{formatInteger(date.day)}
				</Text>
			</View>
		</Pressable>
	);
}
