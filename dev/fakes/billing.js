import { addMonths } from 'date-fns/addMonths';
import { AppError } from '@/lib/errors';

export const BILLING_MODES = [
	'approving',
	'slow',
	'offline',
	'refusing',
	'cancelled',
	'expired',
	'unavailable',
];

const PRODUCTS = [
	{ plan: 'monthly', price: '$3.99' },
	{ plan: 'yearly', price: '$29.99' },
];
const PERIOD_MONTH_COUNTS = { monthly: 1, yearly: 12 };
const SLOW_RESPONSE_MS = 4000;

/** Returns the end of the billing period that contains `now`. */
function computeExpiryDate({ plan, purchaseTimestamp }, now) {
	let monthCount = PERIOD_MONTH_COUNTS[plan];
	while (addMonths(purchaseTimestamp, monthCount) <= now) {
		monthCount += PERIOD_MONTH_COUNTS[plan];
	}
	return addMonths(purchaseTimestamp, monthCount);
}

/**
 * Creates a sandbox `billing` dependency. A subscription renews as `clock` advances. In `expired`
 * mode the store reports no subscription until the next purchase, which restores `approving`.
 *
 * @param {object} options
 * @param {{ getNow: () => Date }} options.clock
 * @param {{ plan: string, purchaseTimestamp: number }|null} [options.initialSubscription]
 * @param {(state: { mode: string, subscription: object|null }) => void} [options.onSubscriptionChange]
 */
export function createFakeBilling({ clock, initialSubscription = null, onSubscriptionChange }) {
	let mode = 'approving';
	let subscription = initialSubscription;

	function setPlan(plan) {
		subscription = plan === null ? null : { plan, purchaseTimestamp: clock.getNow().getTime() };
		onSubscriptionChange?.({ mode, subscription });
	}

	function computeEntitlement() {
		if (subscription === null || mode === 'expired') {
			return { isPaid: false, plan: null, expiresAt: null };
		}
		const expiresAt = computeExpiryDate(subscription, clock.getNow()).toISOString();
		return { isPaid: true, plan: subscription.plan, expiresAt };
	}

	async function connectToStore() {
		if (mode === 'slow') {
			await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
		}
		if (mode === 'offline') {
			throw new AppError('store_unreachable', 'Fake billing mode is "offline".');
		}
		if (mode === 'unavailable') {
			throw new AppError('store_unavailable', 'Fake billing mode is "unavailable".');
		}
	}

	async function getEntitlement() {
		await connectToStore();
		return computeEntitlement();
	}

	return {
		async getProducts() {
			await connectToStore();
			return PRODUCTS;
		},
		async purchasePlan(plan) {
			await connectToStore();
			if (mode === 'refusing') {
				throw new AppError('purchase_refused', 'Fake billing mode is "refusing".');
			}
			if (mode === 'cancelled') {
				throw new AppError('purchase_cancelled', 'Fake billing mode is "cancelled".');
			}
			if (mode === 'expired') {
				mode = 'approving';
			}
			setPlan(plan);
			return computeEntitlement();
		},
		restorePurchases: getEntitlement,
		getEntitlement,

		setMode(nextMode) {
			mode = nextMode;
		},
		setPlan,
	};
}
