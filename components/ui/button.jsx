import { cva } from 'class-variance-authority';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

const getButtonClasses = cva(
	'max-w-full flex-row items-center justify-center gap-2 rounded-button px-5 py-2.5 active:opacity-70',
	{
		variants: {
			variant: {
				primary: 'min-h-[52px] bg-primary',
				secondary: 'min-h-[52px] bg-tint-surface',
				text: 'min-h-11',
				destructive: 'min-h-[52px] bg-destructive-surface',
			},
		},
	},
);

const CONTENT_STYLES = {
	primary: { color: 'primaryForeground', labelClassName: 'text-primary-foreground' },
	secondary: { color: 'tint', labelClassName: 'text-tint' },
	text: { color: 'tint', labelClassName: 'text-body text-tint' },
	destructive: { color: 'destructive', labelClassName: 'text-destructive' },
};

export function Button({
	label,
	icon,
	variant = 'primary',
	isLoading = false,
	disabled = false,
	className,
	...pressableProps
}) {
	const { color, labelClassName } = CONTENT_STYLES[variant];

	return (
		<Pressable
			role="button"
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			className={cn(getButtonClasses({ variant }), disabled && 'opacity-40', className)}
			{...pressableProps}
		>
			{isLoading && <Spinner color={color} />}
			{icon && !isLoading && <Icon name={icon} color={color} />}
			<Text variant="header" className={cn('shrink text-center', labelClassName)}>
				{label}
			</Text>
		</Pressable>
	);
}
