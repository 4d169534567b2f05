import { AppError } from '@/lib/errors';

async function rejectRequest() {
	throw new AppError('store_unavailable', 'No store is connected to this build.');
}

/** Creates the production `billing` dependency, which has no store and never grants a plan. */
export function createBilling() {
	return {
		getProducts: rejectRequest,
		purchasePlan: rejectRequest,
		restorePurchases: rejectRequest,
		getEntitlement: rejectRequest,
	};
}
