import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/hooks/useTheme';

/** A decorative Ionicon. `color` is a key of `THEME_COLORS`. */
export function Icon({ name, size = 20, color = 'foreground' }) {
	const { colors } = useTheme();
	return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
