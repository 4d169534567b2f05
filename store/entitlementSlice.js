import { createSlice } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
	name: 'entitlement',
	initialState: { isPaid: false, plan: null, expiresAt: null, checkedAt: null },
	reducers: {
		cacheEntitlement: (state, { payload }) => payload,
	},
	selectors: {
		selectEntitlement: (state) => state,
	},
});

export const { cacheEntitlement } = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
