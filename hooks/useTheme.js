import { useContext } from 'react';

import { ThemeContext } from '@/context/ThemeContext';

/** Returns `{ scheme, colors, getSubjectColors }`, for props that cannot take a class. */
export function useTheme() {
	return useContext(ThemeContext);
}
