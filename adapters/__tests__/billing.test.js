import { createBilling } from '@/adapters/billing';

describe('createBilling', () => {
	it.each(['getProducts', 'purchasePlan', 'restorePurchases', 'getEntitlement'])(
		'rejects %s with store_unavailable',
		async (methodName) => {
			await expect(createBilling()[methodName]()).rejects.toMatchObject({
				code: 'store_unavailable',
			});
		},
	);
});
