import { DEFAULT_SETTINGS } from '@/constants/settings';
import { createServiceContext } from '@/services/serviceContext';
import { createTestDependencies } from '@/test/createTestDependencies';

const FREE_ENTITLEMENT = { isPaid: false, plan: null, expiresAt: null };
export const PAID_ENTITLEMENT = {
	isPaid: true,
	plan: 'yearly',
	expiresAt: '2100-01-01T00:00:00.000Z',
};

/** Creates the context that services take, over the dependencies of a fresh install. */
export function createTestContext({ isPaid = false, ...options } = {}) {
	return {
		...createServiceContext(createTestDependencies(options)),
		settings: DEFAULT_SETTINGS,
		entitlement: isPaid ? PAID_ENTITLEMENT : FREE_ENTITLEMENT,
	};
}
