import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { setYear } from 'date-fns/setYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import CalendarDay from '@/components/calendar/CalendarDay';
import WeekdayHeader from '@/components/calendar/WeekdayHeader';
import YearGrid from '@/components/calendar/YearGrid';
import { Card } from '@/components/ui/card';
import { HeaderButton } from '@/components/ui/header-button';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';
import { getLocalDate } from '@/lib/weeks';

const MONDAY = 1;

// The library reads its theme once, so colours come from the card and the day component instead.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

function MonthHeader({ month, isYearGridOpen, onToggleYearGrid, onChangeMonth }) {
	const { formatMonthYear } = useDateFormats();
	const title = formatMonthYear(getLocalDate(month));

	return (
		<View className="flex-row items-center">
			<Pressable
				role="button"
				aria-label={`${title}, choose a year`}
				aria-expanded={isYearGridOpen}
				onPress={onToggleYearGrid}
				className="min-h-11 flex-1 flex-row items-center gap-1 pl-3 active:opacity-50"
			>
				<Text variant="strong" className="shrink">
					{title}
				</Text>
				<Icon name={isYearGridOpen ? 'chevron-up' : 'chevron-down'} size={16} color="tint" />
			</Pressable>
			<HeaderButton
				icon="chevron-back"
				label="Previous month"
				onPress={() => onChangeMonth(addMonths(month, -1))}
			/>
			<HeaderButton
				icon="chevron-forward"
				label="Next month"
				onPress={() => onChangeMonth(addMonths(month, 1))}
			/>
		</View>
	);
}

/** `value` and `today` are `yyyy-MM-dd` dates. */
export default function CalendarPicker({ value, today, onChange }) {
	const { formatDate } = useDateFormats();
	const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
	const [isYearGridOpen, setIsYearGridOpen] = useState(false);

	function showMonth(time) {
		setMonth(startOfMonth(time));
		setIsYearGridOpen(false);
	}

	function selectToday() {
		showMonth(parseISO(today));
		onChange(today);
	}

	// In a narrow window, the negative margin keeps each of the seven columns 44 points wide.
	return (
		<Card className="gap-1 px-1 pb-2 pt-1 max-[359px]:-mx-2.5 max-[359px]:px-0">
			<View className="flex-row items-center justify-between pl-3 pr-0.5">
				<Text className="shrink">{formatDate(value)}</Text>
				<HeaderButton label="Today" onPress={selectToday} />
			</View>
			<Separator className="mx-3" />
			<MonthHeader
				month={month}
				isYearGridOpen={isYearGridOpen}
				onToggleYearGrid={() => setIsYearGridOpen(!isYearGridOpen)}
				onChangeMonth={showMonth}
			/>
			{isYearGridOpen ? (
				<YearGrid
					currentYear={parseISO(today).getFullYear()}
					selectedYear={month.getFullYear()}
					onSelect={(year) => showMonth(setYear(month, year))}
				/>
			) : (
				<Calendar
					initialDate={getLocalDate(month)}
					firstDay={MONDAY}
					hideExtraDays
					theme={CALENDAR_THEME}
					style={CALENDAR_STYLE}
					customHeader={WeekdayHeader}
					dayComponent={CalendarDay}
					markedDates={{
						[today]: { today: true },
						[value]: { selected: true, today: value === today },
					}}
					onDayPress={({ dateString }) => onChange(dateString)}
				/>
			)}
		</Card>
	);
}
