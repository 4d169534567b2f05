import { DEFAULT_SETTINGS } from '@/constants/settings';
import { createAppStore } from '@/store/createAppStore';
import { cacheEntitlement } from '@/store/entitlementSlice';
import { selectSettingsFault } from '@/store/persistenceSlice';
import { updateSettings } from '@/store/settingsSlice';
import { STORAGE_TIMEOUT_MS } from '@/store/sliceStorage';
import { createTestDependencies } from '@/test/createTestDependencies';
import { rejectCalls, rejectNextCall, suspendCalls } from '@/test/faultInjection';

const SETTINGS_KEY = 'persist:settings';
const ENTITLEMENT_KEY = 'persist:entitlement';
const STORED_SETTINGS = { reminderDay: 3, appearance: 'dark' };
const CACHED_ENTITLEMENT = {
	isPaid: true,
	plan: 'yearly',
	expiresAt: '2028-01-08T08:41:00.000Z',
	checkedAt: '2027-01-08T08:41:00.000Z',
};

let dependencies;
let storage;

beforeEach(async () => {
	jest.useFakeTimers();
	dependencies = createTestDependencies();
	storage = dependencies.keyValueStorage;
	await storage.setItem(SETTINGS_KEY, JSON.stringify(STORED_SETTINGS));
});

async function launchStore() {
	const { store } = createAppStore(dependencies);
	await jest.runAllTimersAsync();
	return store;
}

async function dispatchAndPersist(store, action) {
	store.dispatch(action);
	await jest.runAllTimersAsync();
}

async function getStateAfterLaunch() {
	return (await launchStore()).getState();
}

describe('createAppStore with working storage', () => {
	it('fills absent settings with defaults', async () => {
		const { settings } = await getStateAfterLaunch();

		expect(settings).toMatchObject({ ...DEFAULT_SETTINGS, ...STORED_SETTINGS });
	});

	it('records no fault on a fresh install', async () => {
		await storage.removeItem(SETTINGS_KEY);

		expect(selectSettingsFault(await getStateAfterLaunch())).toBeNull();
	});

	it('persists a setting that returns to its default', async () => {
		await dispatchAndPersist(await launchStore(), updateSettings({ appearance: 'system' }));

		expect((await getStateAfterLaunch()).settings.appearance).toBe('system');
	});

	it('persists the entitlement', async () => {
		await dispatchAndPersist(await launchStore(), cacheEntitlement(CACHED_ENTITLEMENT));

		expect((await getStateAfterLaunch()).entitlement).toMatchObject(CACHED_ENTITLEMENT);
	});
});

describe.each([
	['a rejected read', () => rejectCalls(storage, 'getItem')],
	['a read that never settles', () => suspendCalls(storage, 'getItem')],
	['malformed JSON', () => storage.setItem(SETTINGS_KEY, '{"appearance":')],
	['an empty string', () => storage.setItem(SETTINGS_KEY, '')],
	['a JSON null', () => storage.setItem(SETTINGS_KEY, 'null')],
	['a JSON array', () => storage.setItem(SETTINGS_KEY, '[1]')],
	['an unknown appearance', () => storage.setItem(SETTINGS_KEY, '{"appearance":"sepia"}')],
	['an invalid time', () => storage.setItem(SETTINGS_KEY, '{"reminderTime":"24:00"}')],
])('createAppStore after %s', (description, injectFault) => {
	beforeEach(async () => {
		await injectFault();
	});

	it('finishes rehydration within the timeout', async () => {
		const { persistor } = createAppStore(dependencies);
		await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);

		expect(persistor.getState().bootstrapped).toBe(true);
	});

	it('uses the default settings', async () => {
		expect((await getStateAfterLaunch()).settings).toMatchObject(DEFAULT_SETTINGS);
	});

	it('records the settings as unreadable', async () => {
		expect(selectSettingsFault(await getStateAfterLaunch())).toBe('unreadable');
	});

	it('writes nothing', async () => {
		jest.spyOn(storage, 'setItem');
		await launchStore();

		expect(storage.setItem).not.toHaveBeenCalled();
	});
});

describe('createAppStore with an invalid field', () => {
	it('keeps the valid settings', async () => {
		await storage.setItem(SETTINGS_KEY, '{"appearance":"sepia","reminderDay":3}');

		expect((await getStateAfterLaunch()).settings.reminderDay).toBe(3);
	});

	it('discards the whole entitlement', async () => {
		await storage.setItem(ENTITLEMENT_KEY, JSON.stringify({ ...CACHED_ENTITLEMENT, plan: 7 }));

		expect((await getStateAfterLaunch()).entitlement.isPaid).toBe(false);
	});
});

describe('a change after an unreadable launch', () => {
	it('is merged with the stored settings once they are readable', async () => {
		const getItem = rejectCalls(storage, 'getItem');
		const store = await launchStore();
		getItem.mockRestore();

		await dispatchAndPersist(store, updateSettings({ reportNotify: false }));

		const { settings } = await getStateAfterLaunch();
		expect(settings).toMatchObject({ ...STORED_SETTINGS, reportNotify: false });
	});

	it('leaves the stored settings while reads still reject', async () => {
		const getItem = rejectCalls(storage, 'getItem');
		await dispatchAndPersist(await launchStore(), updateSettings({ reportNotify: false }));
		getItem.mockRestore();

		expect(JSON.parse(await storage.getItem(SETTINGS_KEY))).toEqual(STORED_SETTINGS);
	});

	it('is recorded as unsaved while reads still reject', async () => {
		rejectCalls(storage, 'getItem');
		const store = await launchStore();

		await dispatchAndPersist(store, updateSettings({ reportNotify: false }));

		expect(selectSettingsFault(store.getState())).toBe('unsaved');
	});

	it('replaces malformed JSON', async () => {
		await storage.setItem(SETTINGS_KEY, '{');

		await dispatchAndPersist(await launchStore(), updateSettings({ appearance: 'light' }));

		expect((await getStateAfterLaunch()).settings.appearance).toBe('light');
	});

	it('replaces the entitlement without reading it', async () => {
		const getItem = rejectCalls(storage, 'getItem');
		await dispatchAndPersist(await launchStore(), cacheEntitlement(CACHED_ENTITLEMENT));
		getItem.mockRestore();

		expect((await getStateAfterLaunch()).entitlement).toMatchObject(CACHED_ENTITLEMENT);
	});
});

describe.each([
	['rejects', rejectCalls],
	['never settles', suspendCalls],
])('a write that %s', (description, injectFault) => {
	let store;

	beforeEach(async () => {
		store = await launchStore();
		const setItem = injectFault(storage, 'setItem');
		await dispatchAndPersist(store, updateSettings({ appearance: 'light' }));
		setItem.mockRestore();
	});

	it('is recorded as unsaved', () => {
		expect(selectSettingsFault(store.getState())).toBe('unsaved');
	});

	it('is repeated with the next change', async () => {
		await dispatchAndPersist(store, updateSettings({ reminderDay: 1 }));

		expect((await getStateAfterLaunch()).settings.appearance).toBe('light');
	});

	it('has its fault cleared by a successful write', async () => {
		await dispatchAndPersist(store, updateSettings({ reminderDay: 1 }));

		expect(selectSettingsFault(store.getState())).toBeNull();
	});
});

describe('settings that become readable after launch', () => {
	it('replace the defaults in memory on the next change', async () => {
		rejectNextCall(storage, 'getItem');
		const { store } = createAppStore(dependencies);
		await jest.runAllTimersAsync();
		expect(selectSettingsFault(store.getState())).toBe('unreadable');

		store.dispatch(updateSettings({ reportNotify: false }));
		await jest.runAllTimersAsync();

		expect(store.getState().settings).toMatchObject({ ...STORED_SETTINGS, reportNotify: false });
	});
});
