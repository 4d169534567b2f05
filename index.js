import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createBilling } from '@/adapters/billing';
import { createClock } from '@/adapters/clock';
import { createDiagnostics, reportUncaughtErrors } from '@/adapters/diagnostics';
import { createFiles } from '@/adapters/files';
import { createHaptics } from '@/adapters/haptics';
import { createHealthSource } from '@/adapters/health/healthSource';
import { createNetwork } from '@/adapters/network';
import { createNotifications } from '@/adapters/notifications';
import { createSqlite } from '@/adapters/sqlite';
import { createViewCapture } from '@/adapters/viewCapture';
import AppRoot from '@/AppRoot';

const dependencies = {
	clock: createClock(),
	sqlite: createSqlite({ databaseName: 'weekdiff.db' }),
	keyValueStorage: AsyncStorage,
	healthSource: createHealthSource(),
	notifications: createNotifications({ keyValueStorage: AsyncStorage }),
	billing: createBilling(),
	network: createNetwork(),
	files: createFiles(),
	viewCapture: createViewCapture(),
	haptics: createHaptics(),
	diagnostics: createDiagnostics({ endpointUrl: process.env.EXPO_PUBLIC_DIAGNOSTICS_URL }),
};

function ProductionRoot() {
	return <AppRoot dependencies={dependencies} />;
}

reportUncaughtErrors(dependencies.diagnostics);
registerRootComponent(ProductionRoot);
