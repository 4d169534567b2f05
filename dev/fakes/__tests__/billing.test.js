import { createFakeBilling } from '@/dev/fakes/billing';
import { createFakeClock } from '@/dev/fakes/clock';

describe('createFakeBilling', () => {
	let clock;
	let billing;

	beforeEach(() => {
		clock = createFakeClock(new Date(2027, 0, 8));
		billing = createFakeBilling({ clock });
	});

	it('grants one period for a purchase', async () => {
		expect(await billing.purchasePlan('yearly')).toEqual({
			isPaid: true,
			plan: 'yearly',
			expiresAt: new Date(2028, 0, 8).toISOString(),
		});
	});

	it('renews a subscription as the clock advances', async () => {
		billing.setPlan('monthly');

		clock.setNow(new Date(2027, 2, 8));

		expect((await billing.getEntitlement()).expiresAt).toBe(new Date(2027, 3, 8).toISOString());
	});

	it('reports no subscription in expired mode', async () => {
		billing.setPlan('monthly');

		billing.setMode('expired');

		expect(await billing.restorePurchases()).toEqual({
			isPaid: false,
			plan: null,
			expiresAt: null,
		});
	});

	it('accepts a new purchase in expired mode', async () => {
		billing.setMode('expired');

		await billing.purchasePlan('monthly');

		expect((await billing.getEntitlement()).isPaid).toBe(true);
	});

	it.each([
		['offline', 'store_unreachable'],
		['unavailable', 'store_unavailable'],
		['refusing', 'purchase_refused'],
		['cancelled', 'purchase_cancelled'],
	])('rejects a purchase in %s mode with %s', async (mode, code) => {
		billing.setMode(mode);

		await expect(billing.purchasePlan('monthly')).rejects.toMatchObject({ code });
	});
});
