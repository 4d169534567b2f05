import { createSlice } from '@reduxjs/toolkit';

import { resetUserState } from '@/store/resetUserState';

/** `isReturningUser` is not persisted: `openDatabase` determines it at each launch. */
const INITIAL_STATE = { isOnboarded: false, isCheckInSetupOffered: false, isReturningUser: false };

export const onboardingSlice = createSlice({
	name: 'onboarding',
	initialState: INITIAL_STATE,
	reducers: {
		completeOnboarding(state) {
			state.isOnboarded = true;
		},
		markCheckInSetupOffered(state) {
			state.isCheckInSetupOffered = true;
		},
		markReturningUser(state) {
			state.isReturningUser = true;
		},
	},
	extraReducers: (builder) => builder.addCase(resetUserState, () => INITIAL_STATE),
	selectors: {
		selectIsOnboarded: (state) => state.isOnboarded || state.isReturningUser,
		selectIsCheckInSetupOffered: (state) => state.isCheckInSetupOffered,
	},
});

export const { completeOnboarding, markCheckInSetupOffered, markReturningUser } =
	onboardingSlice.actions;
export const { selectIsOnboarded, selectIsCheckInSetupOffered } = onboardingSlice.selectors;
