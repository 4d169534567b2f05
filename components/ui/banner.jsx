import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { cn } from '@/lib/classNames';

const VARIANT_ICONS = {
	tinted: { name: 'information-circle', color: 'tint' },
	plain: { name: 'information-circle-outline', color: 'mutedForeground' },
	error: { name: 'alert-circle', color: 'destructive' },
};

/**
 * A notice. With `onPress`, it is a button with a chevron. `children` follow the message.
 * With `isAnnounced`, a screen reader speaks it when it appears.
 */
export function Banner({
	variant = 'tinted',
	icon = VARIANT_ICONS[variant].name,
	title,
	message,
	isAnnounced = variant === 'error',
	onPress,
	className,
	children,
	...cardProps
}) {
	useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);

	return (
		<Card
			variant={variant}
			onPress={onPress}

			className={cn('flex-row items-center gap-3 py-3', className)}
			{...cardProps}
		>
			<Icon name={icon} size={24} color={VARIANT_ICONS[variant].color} />
			<View className="flex-1">
				{title ? <Text variant="strong">{title}</Text> : null}
				{message ? (
					<Text variant="secondary" className={cn(!title && 'text-foreground')}>
						{message}
					</Text>
				) : null}
				{children}
			</View>
			{onPress && <Icon name="chevron-forward" size={16} color="mutedForeground" />}
		</Card>
	);
}
