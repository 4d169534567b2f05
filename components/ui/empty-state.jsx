import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

/** `message` says what will appear and when. `action` holds the props of one `Button`. */
export function EmptyState({ icon, title, message, action, isError = false, className }) {
	return (
		<View className={cn('grow items-center justify-center gap-2 px-4 py-10', className)}>
			<IconCircle
				icon={icon}
				variant={isError ? 'destructive' : 'tinted'}
				size="large"
				className="mb-3"
			/>
			<Text variant="headline" role="heading" className="max-w-xs text-center">
				{title}
			</Text>
			<Text className="max-w-xs text-center text-muted-foreground">{message}</Text>
			{action && <Button className="mt-4 min-w-48" {...action} />}
		</View>
	);
}
