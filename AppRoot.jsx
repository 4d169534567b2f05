import './global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import AppProviders from '@/context/AppProviders';

SplashScreen.preventAutoHideAsync();

export default function AppRoot({ dependencies }) {
	return (
		<AppProviders dependencies={dependencies}>
			<ExpoRoot context={require.context('./app')} />
		</AppProviders>
	);
}
