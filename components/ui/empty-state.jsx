import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

/** `message` says what will appear and when. `action` holds the props of one `Button`. */
export function EmptyState({ icon, title, message, action, isError = false, className }) {
	return (
		<View className={cn('grow items-center justify-center gap-2 px-4 py-10', className)}>
			<View
				className={cn(
					'mb-3 h-[72px] w-[72px] items-center justify-center rounded-full',
					isError ? 'bg-destructive-surface' : 'bg-tint-surface',
				)}
			>
				<Icon name={icon} size={32} color={isError ? 'destructive' : 'tint'} />
			</View>
			<Text variant="headline" role="heading" className="max-w-xs text-center">
				{title}
			</Text>
			<Text className="max-w-xs text-center text-muted-foreground">{message}</Text>
			{action && <Button className="mt-4 min-w-48" {...action} />}
		</View>
	);
}
