import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import WriteFailureNotifier from '@/components/storage/WriteFailureNotifier';
import AppThemeProvider from '@/context/AppThemeProvider';
import DatabaseGate from '@/context/DatabaseGate';
import { DependenciesContext } from '@/context/DependenciesContext';
import { createAppStore } from '@/store/createAppStore';

export default function AppProviders({ dependencies, children }) {
	const [{ store, persistor }] = useState(() => createAppStore(dependencies));

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<DependenciesContext value={dependencies}>
					<Provider store={store}>
						<PersistGate persistor={persistor}>
							<AppThemeProvider>
								<DatabaseGate>
									{children}
									<WriteFailureNotifier />
								</DatabaseGate>
							</AppThemeProvider>
						</PersistGate>
					</Provider>
				</DependenciesContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
