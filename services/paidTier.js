import { isEntitlementActive } from '@/lib/entitlement';
import { AppError } from '@/lib/errors';

export function hasPaidTier({ entitlement, clock }) {
	return isEntitlementActive(entitlement, clock.getNow());
}

/** Throws the error `locked` unless the paid tier is active. `feature` names it on the Paywall. */
export function requirePaidTier(context, feature) {
	if (hasPaidTier(context)) return;
	throw new AppError('locked', `Feature "${feature}" requires the paid tier`, { feature });
}
