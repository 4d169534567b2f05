import { useMemo } from 'react';

import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const REGULAR_FONT = { fontFamily: FONT_FAMILIES.sans, fontWeight: 'normal' };
const SEMIBOLD_FONT = { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' };

/** Returns the current theme in the shape that expo-router's `ThemeProvider` takes. */
export function useNavigationTheme() {
	const { scheme, colors } = useTheme();

	return useMemo(
		() => ({
			dark: scheme === 'dark',
			colors: {
				primary: colors.tint,
				background: colors.background,
				card: colors.background,
				text: colors.foreground,
				border: colors.border,
				notification: colors.destructive,
			},
			fonts: {
				regular: REGULAR_FONT,
				medium: SEMIBOLD_FONT,
				bold: SEMIBOLD_FONT,
				heavy: SEMIBOLD_FONT,
			},
		}),
		[scheme, colors],
	);
}
