import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';
import { cn } from '@/lib/classNames';

const ISO_DAYS = [1, 2, 3, 4, 5, 6, 7];

// The window width, divided by the font scale, below which the days wrap into rows of three.
const MIN_SINGLE_ROW_WIDTH = 300;

export default function WeekdayPicker({ value, onChange }) {
	const { formatWeekday } = useDateFormats();
	const { width, fontScale } = useWindowDimensions();
	const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

	return (
		<View
			role="radiogroup"
			aria-label="Reminder day"
			className="flex-row flex-wrap min-[360px]:px-1"
		>
			{ISO_DAYS.map((isoDay) => (
				<Pressable
					key={isoDay}
					role="radio"
					aria-label={formatWeekday(isoDay)}
					aria-checked={isoDay === value}
					onPress={() => onChange(isoDay)}
					className={cn('px-[3px] py-2 active:opacity-60', isSingleRow ? 'flex-1' : 'w-1/3')}
				>
					<View
						className={cn(
							'min-h-10 justify-center rounded-[10px]',
							isoDay === value && 'bg-primary',
						)}
					>
						<Text
							variant="secondary"
							className={cn(
								'text-center text-foreground max-[359px]:text-caption',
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
