import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export default function PermissionHeading({ icon, title, message, isError = false }) {
	// The stages of the Permission screen replace each other without a navigation event.
	useAnnouncement(title);

	return (
		<View className="gap-4">
			<IconCircle icon={icon} variant={isError ? 'destructive' : 'tinted'} size="medium" />
			<ScreenIntro title={title} message={message} />
		</View>
	);
}
