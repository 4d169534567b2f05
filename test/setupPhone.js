import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// Routes render under fake timers, so this bounds the number of polls and not the wall time.
configure({ asyncUtilTimeout: 2500 });

jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
	...jest.requireActual('expo-font'),
	isLoaded: () => true,
	useFonts: () => [true, null],
}));

jest.mock('expo-localization', () => {
	const getLocales = () => [{ languageTag: 'en-US' }];
	const getCalendars = () => [{ uses24hourClock: false }];
	return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});

// On Android, importing the picker throws without its native modules.
jest.mock('@react-native-community/datetimepicker', () =>
	require('react-native').Platform.OS === 'android'
		? { DateTimePickerAndroid: { open: () => {} } }
		: jest.requireActual('@react-native-community/datetimepicker'),
);
