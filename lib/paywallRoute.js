/**
 * Returns the route of the Paywall.
 *
 * @param {'history'|'compare'|'patterns'|'goals'|'templates'} feature - What led there.
 * @param {string} [next] - Path that replaces the Paywall after a purchase. Without it, the
 *   Paywall closes.
 * @returns {{pathname: string, params: object}}
 */
export function getPaywallRoute(feature, next) {
	return { pathname: '/paywall', params: next ? { feature, next } : { feature } };
}
