import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOpenNotificationSettingsMutation } from '@/store/notificationsApi';

function Notice({ title, message, action }) {
	return (
		<Banner
			icon="notifications-off-outline"
			title={title}
			message={message}
			className="items-start pb-1"
		>
			<Button variant="text" className="self-start px-0" {...action} />
		</Banner>
	);
}

/** Says why nothing can be delivered. `isAnyEnabled` is whether a notification is shown as on. */
export default function PermissionNotice({ isAnyEnabled = false }) {
	const { permission, requestPermission } = useNotificationPermission();
	const [openNotificationSettings] = useOpenNotificationSettingsMutation();

	async function openPhoneSettings() {
		const { error } = await openNotificationSettings();
		if (error) showErrorToast('Your phone’s settings could not be opened');
	}

	if (permission === 'denied') {
		return (
			<Notice
				title="Notifications are blocked"
				message="Nothing will arrive until you allow them for Weekdiff."
				action={{ label: 'Open phone settings', onPress: openPhoneSettings }}
			/>
		);
	}
	if (isAnyEnabled && (permission === 'not_asked' || permission === 'unknown')) {
		return (
			<Notice
				title="Permission is needed"
				message="Nothing will arrive until you allow it."
				action={{ label: 'Allow notifications', onPress: requestPermission }}
			/>
		);
	}
	return null;
}
