import { Icon } from '@/components/ui/icon';

export function SelectionIcon({ isSelected, size = 22 }) {
	return (
		<Icon
			name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
			color={isSelected ? 'tint' : 'mutedForeground'}
			size={size}
		/>
	);
}
