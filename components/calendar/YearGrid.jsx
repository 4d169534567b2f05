import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';
import { cn } from '@/lib/classNames';

const YEAR_COUNT = 100;
const FUTURE_YEAR_COUNT = 3;

/** Lists years newest first, so that recent ones need no scrolling. */
export default function YearGrid({ currentYear, selectedYear, onSelect }) {
	const latestYear = currentYear + FUTURE_YEAR_COUNT;
	const years = Array.from({ length: YEAR_COUNT }, (_, index) => latestYear - index);

	return (
		<ScrollView
			nestedScrollEnabled
			keyboardShouldPersistTaps="handled"
			className="h-[245px] grow-0"
		>
			<View role="radiogroup" aria-label="Year" className="flex-row flex-wrap px-2">
				{years.map((year) => (
					<Pressable
						key={year}
						role="radio"
						aria-checked={year === selectedYear}
						onPress={() => onSelect(year)}
						className={cn(
							'h-11 w-1/4 items-center justify-center rounded-full active:opacity-50',
							year === selectedYear && 'bg-primary',
						)}
					>
						<Text
							maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
							className={cn(
								year === currentYear && 'font-semibold text-tint',
								year === selectedYear && 'font-semibold text-primary-foreground',
							)}
						>
							{year}
						</Text>
					</Pressable>
				))}
			</View>
		</ScrollView>
	);
}
