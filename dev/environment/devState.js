import AsyncStorage from '@react-native-async-storage/async-storage';
import { BILLING_MODES } from '@/dev/fakes/billing';
import { HEALTH_MODES } from '@/dev/fakes/healthSource';
import { NOTIFICATION_PERMISSIONS } from '@/dev/fakes/notifications';
import { STORAGE_MODES } from '@/dev/environment/faultyStorage';

/** The values of each mode. A key is also the name of the mode's launch parameter. */
export const MODE_OPTIONS = {
	health: HEALTH_MODES,
	billing: BILLING_MODES,
	plan: ['none', 'monthly', 'yearly'],
	notifications: NOTIFICATION_PERMISSIONS,
	storage: STORAGE_MODES,
};

export const DEFAULT_MODES = {
	health: 'available',
	billing: 'approving',
	plan: 'none',
	notifications: 'not_asked',
	storage: 'working',
};

const KEY_PREFIX = 'dev:';
const STATE_KEY = 'environment';

/** AsyncStorage with prefixed keys, which the production entry on the same phone never reads. */
export const devKeyValueStorage = {
	getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
	setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
	removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};

export async function loadDevState() {
	const storedJson = await devKeyValueStorage.getItem(STATE_KEY);
	return {
		clockOffsetMs: 0,
		anchorTimestamp: Date.now(),
		modes: DEFAULT_MODES,
		subscription: null,
		...JSON.parse(storedJson),
	};
}

export function saveDevState(state) {
	return devKeyValueStorage.setItem(STATE_KEY, JSON.stringify(state));
}
