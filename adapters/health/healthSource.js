import { Platform } from 'react-native';

import { createHealthConnectSource } from '@/adapters/health/healthConnectSource';
import { createHealthKitSource } from '@/adapters/health/healthKitSource';

/** Creates the `HealthSource` of the current platform. docs/HEALTH.md has the contract. */
export function createHealthSource() {
	return Platform.OS === 'ios' ? createHealthKitSource() : createHealthConnectSource();
}
