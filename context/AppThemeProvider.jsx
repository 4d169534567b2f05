import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SUBJECTS } from '@/constants/subjects';
import { THEME_COLORS } from '@/constants/theme';
import { ThemeContext } from '@/context/ThemeContext';
import { parseHexColor } from '@/lib/colors';
import { selectSettings } from '@/store/settingsSlice';

function createTheme(scheme) {
	const colors = THEME_COLORS[scheme];
	const variableEntries = Object.entries(colors).map(([name, hexColor]) => [
		`--${name}`,
		parseHexColor(hexColor).join(' '),
	]);

	function getSubjectColors(subject) {
		const { color } = SUBJECTS[subject];
		return { text: colors[color], chart: colors[`${color}Chart`] };
	}

	return { scheme, colors, getSubjectColors, variables: vars(Object.fromEntries(variableEntries)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export default function AppThemeProvider({ children }) {
	const { appearance } = useSelector(selectSettings);
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

	useEffect(() => {
		// Calls Appearance.setColorScheme, which themes the keyboard, pickers and share sheet.
		colorScheme.set(appearance);
	}, [appearance]);

	useEffect(() => {
		setBackgroundColorAsync(theme.colors.background);
	}, [theme]);

	return (
		<ThemeContext value={theme}>
			<StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
			<View className="flex-1 bg-background" style={theme.variables}>
				{children}
			</View>
		</ThemeContext>
	);
}
