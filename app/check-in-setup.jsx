import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import QuestionList from '@/components/checkIn/QuestionList';
import PermissionNotice from '@/components/notifications/PermissionNotice';
import ReminderFields from '@/components/notifications/ReminderFields';
import { Button } from '@/components/ui/button';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { SectionHeading } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useReminderForm } from '@/hooks/useReminderForm';
import { completeOnboarding, markCheckInSetupOffered } from '@/store/onboardingSlice';
import { updateSettings } from '@/store/settingsSlice';

export default function CheckInSetupScreen() {
	const dispatch = useDispatch();
	const { requestPermission } = useNotificationPermission();
	const { control, handleSubmit, formState } = useReminderForm();
	const { reminderDay, reminderTime } = useWatch({ control });
	const { formatWeekday, formatTime } = useDateFormats();

	function completeSetup(settings) {
		dispatch(updateSettings(settings));
		dispatch(markCheckInSetupOffered());
		dispatch(completeOnboarding());
		router.dismissTo('/');
		router.push('/check-in');
	}

	async function saveReminder(reminder) {
		await requestPermission();
		completeSetup({ ...reminder, reminderNotify: true });
	}

	const footer = (
		<>
			<Text variant="secondary" className="-mt-1 mb-1 text-center">
				Every {formatWeekday(reminderDay)} at {formatTime(reminderTime)}
			</Text>
			<Button
				label="Set reminder"
				icon="notifications-outline"
				isLoading={formState.isSubmitting}
				onPress={handleSubmit(saveReminder)}
			/>
			<Button
				variant="text"
				label="Continue without a reminder"
				disabled={formState.isSubmitting}
				onPress={() => completeSetup({ reminderNotify: false })}
			/>
		</>
	);

	return (
		<StackScreen title="Weekly check-in" footer={footer}>
			<ScreenIntro
				title="Four questions a week."
				message="One tap each, for what sensors cannot tell."
			/>
			<QuestionList />
			<SectionHeading title="When should Weekdiff remind you?" />
			<PermissionNotice />
			<ReminderFields control={control} />
		</StackScreen>
	);
}
