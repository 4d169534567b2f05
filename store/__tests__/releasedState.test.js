import { createRehydratedStore } from '@/dev/createRehydratedStore';
import { createTestDependencies } from '@/test/createTestDependencies';
import storedItemsV1 from '@/test/fixtures/persisted-state-v1.json';

describe('persisted-state-v1.json', () => {
	it('rehydrates every field', async () => {
		const dependencies = createTestDependencies();
		for (const [key, text] of Object.entries(storedItemsV1)) {
			await dependencies.keyValueStorage.setItem(key, text);
		}

		const { store } = await createRehydratedStore(dependencies);

		expect(store.getState()).toMatchObject({
			settings: {
				reminderDay: 5,
				reminderTime: '20:30',
				reminderNotify: false,
				reportNotify: false,
				appearance: 'dark',
			},
			onboarding: { isOnboarded: true, isCheckInSetupOffered: true },
			entitlement: {
				isPaid: true,
				plan: 'yearly',
				expiresAt: '2028-01-08T09:41:00.000Z',
				checkedAt: '2027-01-08T09:41:00.000Z',
			},
		});
	});
});
