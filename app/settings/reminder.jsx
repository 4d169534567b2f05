import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import PermissionNotice from '@/components/notifications/PermissionNotice';
import ReminderFields from '@/components/notifications/ReminderFields';
import { ListGroup, SwitchRow } from '@/components/ui/list';
import { SectionFootnote, SectionHeading } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { showSuccessToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useReminderForm } from '@/hooks/useReminderForm';
import { updateSettings } from '@/store/settingsSlice';

export default function ReminderScreen() {
	const dispatch = useDispatch();
	const { requestPermission } = useNotificationPermission();
	const { control, handleSubmit, formState } = useReminderForm();
	const { field: notifyField } = useController({ control, name: 'reminderNotify' });
	const discardGuard = useDiscardGuard(formState.isDirty);

	async function saveReminder(reminder) {
		dispatch(updateSettings(reminder));
		showSuccessToast(reminder.reminderNotify ? 'Reminder saved' : 'Reminder turned off');
		if (reminder.reminderNotify) await requestPermission();
		discardGuard.closeWithoutPrompt();
	}

	const saveAction = {
		label: 'Save',
		isLoading: formState.isSubmitting,
		onPress: handleSubmit(saveReminder),
	};

	return (
		<Sheet title="Reminder" action={saveAction} discardGuard={discardGuard}>
			<PermissionNotice isAnyEnabled={notifyField.value} />
			<ListGroup>
				<SwitchRow
					icon="alarm-outline"
					label="Weekly reminder"
					isOn={notifyField.value}
					onChange={notifyField.onChange}
				/>
			</ListGroup>
			<SectionFootnote>
				No reminder is sent once you have finished that week’s check-in.
			</SectionFootnote>
			{notifyField.value && (
				<>
					<SectionHeading title="Day and time" />
					<ReminderFields control={control} />
				</>
			)}
		</Sheet>
	);
}
