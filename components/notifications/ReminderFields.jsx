import { useController } from 'react-hook-form';
import { View } from 'react-native';

import TimeRow from '@/components/notifications/TimeRow';
import WeekdayPicker from '@/components/notifications/WeekdayPicker';
import { Chip } from '@/components/ui/chip';
import { ListGroup } from '@/components/ui/list';
import { useDateFormats } from '@/hooks/useDateFormats';

const PRESET_TIMES = ['09:00', '12:00', '18:00', '21:00'];

/** The fields `reminderDay` and `reminderTime` of the form that owns `control`. */
export default function ReminderFields({ control }) {
	const { field: dayField } = useController({ control, name: 'reminderDay' });
	const { field: timeField } = useController({ control, name: 'reminderTime' });
	const { formatTime } = useDateFormats();

	return (
		<>
			<ListGroup>
				<WeekdayPicker value={dayField.value} onChange={dayField.onChange} />
				<TimeRow value={timeField.value} onChange={timeField.onChange} />
			</ListGroup>
			<View role="radiogroup" aria-label="Suggested times" className="flex-row flex-wrap gap-2">
				{PRESET_TIMES.map((time) => (
					<Chip
						key={time}
						role="radio"
						label={formatTime(time)}
						isSelected={time === timeField.value}
						onPress={() => timeField.onChange(time)}
						className="grow basis-2/5 px-4"
					/>
				))}
			</View>
		</>
	);
}
