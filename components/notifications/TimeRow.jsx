import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { ListRow } from '@/components/ui/list';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useTheme } from '@/hooks/useTheme';

/** Edits an `HH:mm` time with the compact picker on iOS and the time dialog on Android. */
export default function TimeRow({ value, onChange }) {
	const { formatTime } = useDateFormats();
	const { scheme, colors } = useTheme();
	const [{ uses24hourClock }] = useCalendars();

	// The picker takes a Date. In UTC, its wall-clock time is independent of the device's zone.
	const pickerProps = {
		mode: 'time',
		timeZoneName: 'UTC',
		value: new Date(`2024-01-01T${value}:00Z`),
		onValueChange: (event, date) => onChange(date.toISOString().slice(11, 16)),
	};

	function openDialog() {
		DateTimePickerAndroid.open({ ...pickerProps, is24Hour: Boolean(uses24hourClock) });
	}

	if (Platform.OS === 'ios') {
		const picker = (
			<DateTimePicker
				{...pickerProps}
				display="compact"
				themeVariant={scheme}
				accentColor={colors.tint}
				accessibilityLabel="Reminder time"
			/>
		);
		return <ListRow accessible={false} icon="time-outline" label="Time" value={picker} />;
	}
	return (
		<ListRow
			icon="time-outline"
			label="Time"
			value={formatTime(value)}
			onPress={Platform.select({ android: openDialog })}
		/>
	);
}
