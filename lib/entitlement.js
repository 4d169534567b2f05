import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

export const FREE_VERSION_COUNT = 4;
export const GRACE_PERIOD_DAY_COUNT = 7;

/**
 * @param {string} expiresAt - ISO 8601 timestamp.
 * @returns {Date} The last instant of the grace period, in elapsed time.
 */
export function getGracePeriodEnd(expiresAt) {
	return addMilliseconds(parseISO(expiresAt), GRACE_PERIOD_DAY_COUNT * millisecondsInDay);
}

/**
 * Returns whether a cached entitlement grants the paid tier at `now`.
 *
 * The cache holds until `expiresAt` plus the grace period, that instant included.
 *
 * @param {{isPaid: boolean, expiresAt: string|null}} entitlement
 * @param {Date} now
 * @returns {boolean}
 */
export function isEntitlementActive({ isPaid, expiresAt }, now) {
	if (!isPaid || expiresAt === null) return false;
	return now <= getGracePeriodEnd(expiresAt);
}

/**
 * @param {{isPaid: boolean, expiresAt: string|null}} entitlement
 * @param {Date} now
 * @returns {'free'|'active'|'grace'|'unconfirmed'} `unconfirmed` when the grace period ended
 *   without an response from the store.
 */
export function getSubscriptionStatus(entitlement, now) {
	if (!entitlement.isPaid) return 'free';
	if (!isEntitlementActive(entitlement, now)) return 'unconfirmed';
	return now > parseISO(entitlement.expiresAt) ? 'grace' : 'active';
}
