import { cva } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { cn } from '@/lib/classNames';

const getCardClasses = cva('rounded-card p-4', {
	variants: {
		variant: {
			plain: 'bg-card',
			missing: 'border border-dashed border-muted-chart',
			tinted: 'bg-tint-surface',
			error: 'bg-destructive-surface',
		},
	},
});

/** A surface. With `onPress`, it is a button. */
export function Card({ variant = 'plain', onPress, className, ...viewProps }) {
	const cardClasses = getCardClasses({ variant });

	if (!onPress) {
		return <View className={cn(cardClasses, className)} {...viewProps} />;
	}
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className={cn(cardClasses, 'active:bg-border', className)}
			{...viewProps}
		/>
	);
}
