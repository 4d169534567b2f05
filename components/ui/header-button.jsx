import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';
import { cn } from '@/lib/classNames';

function HeaderButtonContent({ label, icon, isLoading }) {
	if (isLoading) {
		return <Spinner />;
	}
	if (icon) {
		return <Icon name={icon} size={24} color="tint" />;
	}
	return (
		<Text variant="header" className="text-tint" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
			{label}
		</Text>
	);
}

/** Shows `label` as text. With `icon`, it shows the icon and `label` is only spoken. */
export function HeaderButton({
	label,
	icon,
	isLoading = false,
	disabled = false,
	...pressableProps
}) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			className={cn(
				'min-h-11 min-w-11 items-center justify-center px-2.5 active:opacity-50',
				disabled && 'opacity-40',
			)}
			{...pressableProps}
		>
			<HeaderButtonContent label={label} icon={icon} isLoading={isLoading} />
		</Pressable>
	);
}
