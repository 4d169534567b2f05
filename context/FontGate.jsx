import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_FAMILIES } from '@/constants/theme';

const FONT_ASSETS = {
	...Ionicons.font,
	[FONT_FAMILIES.sans]: require('@/assets/fonts/Inter_400Regular.ttf'),
	[FONT_FAMILIES.semibold]: require('@/assets/fonts/Inter_600SemiBold.ttf'),
	[FONT_FAMILIES.serif]: require('@/assets/fonts/Newsreader_500Medium.ttf'),
	[FONT_FAMILIES.mono]: require('@/assets/fonts/GeistMono_600SemiBold.ttf'),
};

/** Hides the splash screen and renders `children` once the fonts have loaded or failed. */
export default function FontGate({ children }) {
	const [isLoaded, loadError] = useFonts(FONT_ASSETS);
	const isSettled = isLoaded || loadError !== null;

	useEffect(() => {
		if (isSettled) {
			SplashScreen.hide();
		}
	}, [isSettled]);

	return isSettled ? children : null;
}
