import { Pressable } from 'react-native';

import { SelectionIcon } from '@/components/ui/selection-icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

/** A checkbox. Pass `role="radio"` when only one chip of a group can be selected. */
export function Chip({ label, isSelected, disabled = false, className, ...pressableProps }) {
	return (
		<Pressable
			role="checkbox"
			aria-checked={isSelected}
			disabled={disabled}
			className={cn(
				'min-h-11 shrink flex-row items-center gap-1.5 rounded-full bg-card px-3.5 py-2 active:bg-border',
				disabled && 'opacity-40',
				className,
			)}
			{...pressableProps}
		>
			<SelectionIcon isSelected={isSelected} size={18} />
			<Text variant="label" className="shrink">
				{label}
			</Text>
		</Pressable>
	);
}
