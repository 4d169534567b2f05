import { PLANS } from '@/constants/plans';
import { AppError } from '@/lib/errors';
import { awaitWithTimeout } from '@/services/awaitWithTimeout';
import { countLockedVersions, findLatestVersion } from '@/services/versionAccess';

// Purchase and restore have no timeout, because they wait for the user in the store's own dialogs.
const STORE_TIMEOUT_MS = 15_000;

async function requireNetwork({ network }) {
	if (await network.isOnline()) return;
	throw new AppError('store_unreachable', 'The device has no internet connection');
}

function createCacheEntry({ clock }, { isPaid, plan, expiresAt }) {
	return { isPaid, plan, expiresAt, checkedAt: clock.getNow().toISOString() };
}

/** Returns the store's products of the known plans, in display order. */
export async function getProducts(context) {
	await requireNetwork(context);
	const storeProducts = await awaitWithTimeout(context.billing.getProducts(), STORE_TIMEOUT_MS);
	const products = Object.keys(PLANS).flatMap((plan) =>
		storeProducts.filter((product) => product.plan === plan),
	);
	if (products.length === 0) {
		throw new AppError('store_unavailable', 'The store returned no product of a known plan');
	}
	return products;
}

export async function purchasePlan(context, plan) {
	await requireNetwork(context);
	return createCacheEntry(context, await context.billing.purchasePlan(plan));
}

export async function restorePurchases(context) {
	await requireNetwork(context);
	return createCacheEntry(context, await context.billing.restorePurchases());
}

export async function fetchEntitlement(context) {
	await requireNetwork(context);
	const entitlement = await awaitWithTimeout(context.billing.getEntitlement(), STORE_TIMEOUT_MS);
	return createCacheEntry(context, entitlement);
}

/** Returns the count of stored versions that an upgrade would unlock. */
export async function getLockedVersionCount(context) {
	return countLockedVersions(context, await context.database.runQueries(findLatestVersion));
}
