import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** A decorative activity indicator. `color` is a key of `THEME_COLORS`. */
export function Spinner({ color = 'tint' }) {
	const { colors } = useTheme();
	return <ActivityIndicator color={colors[color]} aria-hidden />;
}
