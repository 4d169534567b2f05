import { useSelector } from 'react-redux';

import { useDependencies } from '@/hooks/useDependencies';
import { isEntitlementActive } from '@/lib/entitlement';

/** For presentation only: the services enforce the limits. */
export function useIsPaid() {
	const { clock } = useDependencies();
	return useSelector((state) => isEntitlementActive(state.entitlement, clock.getNow()));
}
