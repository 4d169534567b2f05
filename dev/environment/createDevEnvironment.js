import { Platform } from 'react-native';
import { createFiles } from '@/adapters/files';
import { createHaptics } from '@/adapters/haptics';
import { createSqlite } from '@/adapters/sqlite';
import { createViewCapture } from '@/adapters/viewCapture';
import { createBrowserFiles } from '@/dev/browser/files';
import { createBrowserViewCapture } from '@/dev/browser/viewCapture';
import {
	DEFAULT_MODES,
	devKeyValueStorage,
	loadDevState,
	saveDevState,
} from '@/dev/environment/devState';
import { createFaultyStorage } from '@/dev/environment/faultyStorage';
import { createOffsetClock } from '@/dev/environment/offsetClock';
import { createFakeBilling } from '@/dev/fakes/billing';
import { generateHistory } from '@/dev/fakes/generateHistory';
import { createFakeHealthSource } from '@/dev/fakes/healthSource';
import { createFakeNetwork } from '@/dev/fakes/network';
import { createFakeNotifications } from '@/dev/fakes/notifications';
import { loadScenario } from '@/dev/scenarios/scenarios';
import { createFakeDiagnostics } from '@/test/fakeDiagnostics';

const HISTORY_RANGE = { pastWeekCount: 104, futureWeekCount: 60 };

function createDeviceDependencies() {
	const isBrowser = Platform.OS === 'web';
	return {
		files: isBrowser ? createBrowserFiles() : createFiles(),
		viewCapture: isBrowser ? createBrowserViewCapture() : createViewCapture(),
		haptics: createHaptics(),
	};
}

/** Creates the dependencies of the dev entry from the stored dev state, and their controls. */
export async function createDevEnvironment() {
	const storedState = await loadDevState();
	let { anchorTimestamp, modes, subscription } = storedState;

	const clock = createOffsetClock(storedState.clockOffsetMs);
	const storage = createFaultyStorage({
		sqlite: createSqlite({ databaseName: 'weekdiff-dev.db' }),
		keyValueStorage: devKeyValueStorage,
	});
	const healthSource = createFakeHealthSource({ clock });
	const network = createFakeNetwork();
	const notifications = createFakeNotifications({
		onPermissionAnswer: (permission) => saveState({ notifications: permission }),
	});
	const billing = createFakeBilling({
		clock,
		initialSubscription: subscription,
		onSubscriptionChange(change) {
			subscription = change.subscription;
			saveState({ billing: change.mode, plan: subscription?.plan ?? 'none' });
		},
	});

	const dependencies = {
		clock,
		sqlite: storage.sqlite,
		keyValueStorage: storage.keyValueStorage,
		healthSource: {
			...healthSource,
			// A request ends the `lapsed` mode.
			async requestRead() {
				const status = await healthSource.requestRead();
				await saveState({ health: healthSource.getMode() });
				return status;
			},
		},
		notifications,
		billing,
		network,
		diagnostics: createFakeDiagnostics(),
		...createDeviceDependencies(),
	};

	function saveState(changedModes) {
		modes = { ...modes, ...changedModes };
		return saveDevState({
			anchorTimestamp,
			clockOffsetMs: clock.getOffsetMs(),
			modes,
			subscription,
		});
	}

	function setModes(changedModes) {
		const nextModes = { ...modes, ...changedModes };
		healthSource.setMode(nextModes.health);
		billing.setMode(nextModes.billing);
		network.setOnline(nextModes.billing !== 'offline');
		notifications.setPermission(nextModes.notifications);
		storage.setMode(nextModes.storage);
		if (changedModes.plan !== undefined) {
			billing.setPlan(changedModes.plan === 'none' ? null : changedModes.plan);
		}
		return saveState(nextModes);
	}

	/** Applies launch parameters. The app must be unmounted, because its connection is closed. */
	async function prepareLaunch({ now, scenario, advanceWeeks = 0, ...changedModes }) {
		await storage.closeConnection();
		if (scenario !== undefined || now !== undefined) {
			clock.setNow(now ?? new Date());
			anchorTimestamp = clock.getNow().getTime();
		}
		const anchorDate = new Date(anchorTimestamp);
		healthSource.setHistory(generateHistory({ anchorDate, ...HISTORY_RANGE }));
		if (scenario !== undefined) {
			await setModes(DEFAULT_MODES);
			await loadScenario(scenario, dependencies);
		}
		clock.advanceDays(advanceWeeks * 7);
		await setModes(changedModes);
	}

	return { dependencies, getModes: () => modes, setModes, prepareLaunch };
}
