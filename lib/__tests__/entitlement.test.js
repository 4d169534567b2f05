import { getSubscriptionStatus, isEntitlementActive } from '@/lib/entitlement';

const PAID = { isPaid: true, plan: 'monthly', expiresAt: '2027-03-25T12:00:00.000Z' };
const BEFORE_EXPIRY = new Date('2027-03-01T00:00:00Z');

describe('isEntitlementActive', () => {
	it('is true at the last moment of the grace period', () => {
		expect(isEntitlementActive(PAID, new Date('2027-04-01T12:00:00.000Z'))).toBe(true);
	});

	it('is false one millisecond after the grace period', () => {
		expect(isEntitlementActive(PAID, new Date('2027-04-01T12:00:00.001Z'))).toBe(false);
	});

	it('grants nothing once the store reports no subscription', () => {
		expect(isEntitlementActive({ ...PAID, isPaid: false }, BEFORE_EXPIRY)).toBe(false);
	});

	it.each([null, 'next month'])('grants nothing with an expiresAt of %p', (expiresAt) => {
		expect(isEntitlementActive({ ...PAID, expiresAt }, BEFORE_EXPIRY)).toBe(false);
	});
});

describe('getSubscriptionStatus', () => {
	it.each([
		['active', '2027-03-25T12:00:00.000Z'],
		['grace', '2027-03-25T12:00:00.001Z'],
		['grace', '2027-04-01T12:00:00.000Z'],
		['unconfirmed', '2027-04-01T12:00:00.001Z'],
	])('returns %s at %s', (expectedStatus, timestamp) => {
		expect(getSubscriptionStatus(PAID, new Date(timestamp))).toBe(expectedStatus);
	});

	it('returns free without a subscription', () => {
		expect(getSubscriptionStatus({ isPaid: false, expiresAt: null }, BEFORE_EXPIRY)).toBe('free');
	});
});
