import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';
import { cn } from '@/lib/classNames';

const ISO_DAYS = [1, 2, 3, 4, 5, 6, 7];

// The padding of the screen and of the row, on both sides.
const HORIZONTAL_INSET = 40;
const MIN_TOUCH_WIDTH = 44;
const MIN_LABEL_WIDTH = 35;

export default function WeekdayPicker({ value, onChange }) {
	const { formatWeekday } = useDateFormats();
	const { width, fontScale } = useWindowDimensions();
	const minWidth = Math.max(MIN_TOUCH_WIDTH, MIN_LABEL_WIDTH * fontScale);
	const isSingleRow = width - HORIZONTAL_INSET >= ISO_DAYS.length * minWidth;

	return (
		<View role="radiogroup" aria-label="Reminder day" className="flex-row flex-wrap px-1 py-1.5">
			{ISO_DAYS.map((isoDay) => (
				<Pressable
					key={isoDay}
					role="radio"
					aria-label={formatWeekday(isoDay)}
					aria-checked={isoDay === value}
					onPress={() => onChange(isoDay)}
					className={cn('px-[3px] py-0.5 active:opacity-60', isSingleRow ? 'flex-1' : 'w-1/4')}
					style={{ minWidth }}
				>
					<View
						className={cn(
							'min-h-10 justify-center overflow-hidden rounded-[10px]',
							isoDay === value && 'bg-primary',
						)}
					>
						<Text
							variant="secondary"
							className={cn(
								'text-center text-foreground',
								isoDay === value && 'font-semibold text-primary-foreground',
							)}
						>
							{formatWeekday(isoDay, 'short')}
						</Text>
					</View>
				</Pressable>
			))}
		</View>
	);
}
