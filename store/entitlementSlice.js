import { createSlice } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
	name: 'entitlement',
	initialState: { isPaid: false, plan: null, expiresAt: null, checkedAt: null },
	reducers: {
		cacheEntitlement: (state, { payload }) => payload,
	},
});

export const { cacheEntitlement } = entitlementSlice.actions;
