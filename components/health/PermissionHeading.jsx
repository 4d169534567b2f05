import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

export default function PermissionHeading({ icon, title, message, isError = false }) {
	// The stages of the Permission screen replace each other without a navigation event.
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(title);
	}, [title]);

	return (
		<View className="gap-2 px-1 pb-2">
			<View
				className={cn(
					'mb-2 h-14 w-14 items-center justify-center rounded-full',
					isError ? 'bg-destructive-surface' : 'bg-tint-surface',
				)}
			>
				<Icon name={icon} size={28} color={isError ? 'destructive' : 'tint'} />
			</View>
			<Text variant="summary" role="heading">
				{title}
			</Text>
			<Text className="text-muted-foreground">{message}</Text>
		</View>
	);
}
