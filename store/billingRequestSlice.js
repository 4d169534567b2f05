import { createSlice } from '@reduxjs/toolkit';

/** The request that is waiting for the app store: `purchase`, `restore` or null. */
export const billingRequestSlice = createSlice({
	name: 'billingRequest',
	initialState: { pendingRequest: null },
	reducers: {
		setPendingRequest: (state, { payload }) => ({ pendingRequest: payload }),
	},
	selectors: {
		selectPendingRequest: (state) => state.pendingRequest,
	},
});

export const { setPendingRequest } = billingRequestSlice.actions;
export const { selectPendingRequest } = billingRequestSlice.selectors;
