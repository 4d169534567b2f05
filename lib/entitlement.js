import { millisecondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

export const FREE_VERSION_COUNT = 4;
const GRACE_PERIOD_MS = 7 * millisecondsInDay;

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
	return now - parseISO(expiresAt) <= GRACE_PERIOD_MS;
}
