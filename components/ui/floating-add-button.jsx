import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { FLOATING_SHADOW } from '@/constants/theme';

export function FloatingAddButton({ label, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			className="absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
			style={FLOATING_SHADOW}
		>
			<Icon name="add" size={30} color="primaryForeground" />
		</Pressable>
	);
}
