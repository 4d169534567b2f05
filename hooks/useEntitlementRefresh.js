import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { refreshEntitlement } from '@/store/entitlementThunks';

/** Refreshes the cached entitlement on launch and whenever the app returns to the foreground. */
export function useEntitlementRefresh() {
	const dispatch = useDispatch();
	useForegroundEffect(useCallback(() => dispatch(refreshEntitlement()), [dispatch]));
}
