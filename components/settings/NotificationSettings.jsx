import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';

import PermissionNotice from '@/components/notifications/PermissionNotice';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/list';
import { SectionHeading } from '@/components/ui/section';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { selectSettings, updateSettings } from '@/store/settingsSlice';

export default function NotificationSettings() {
	const dispatch = useDispatch();
	const { reminderDay, reminderTime, reminderNotify, reportNotify } = useSelector(selectSettings);
	const { requestPermission } = useNotificationPermission();
	const { formatWeekday, formatTime } = useDateFormats();
	const reminderText = `${formatWeekday(reminderDay, 'short')}, ${formatTime(reminderTime)}`;

	function setReportNotify(isOn) {
		dispatch(updateSettings({ reportNotify: isOn }));
		if (isOn) requestPermission();
	}

	return (
		<>
			<SectionHeading title="Notifications" />
			<ListGroup>
				<ListRow
					icon="alarm-outline"
					label="Check-in reminder"
					value={reminderNotify ? reminderText : 'Off'}
					onPress={() => router.push('/settings/reminder')}
				/>
				<SwitchRow
					icon="notifications-outline"
					label="Monday report"
					isOn={reportNotify}
					onChange={setReportNotify}
				/>
			</ListGroup>
			<PermissionNotice isAnyEnabled={reminderNotify || reportNotify} />
		</>
	);
}
