import { createSlice } from '@reduxjs/toolkit';

export const onboardingSlice = createSlice({
	name: 'onboarding',
	initialState: { isOnboarded: false, isCheckInSetupOffered: false },
	reducers: {
		completeOnboarding(state) {
			state.isOnboarded = true;
		},
		markCheckInSetupOffered(state) {
			state.isCheckInSetupOffered = true;
		},
	},
	selectors: {
		selectIsOnboarded: (state) => state.isOnboarded,
		selectIsCheckInSetupOffered: (state) => state.isCheckInSetupOffered,
	},
});

export const { completeOnboarding, markCheckInSetupOffered } = onboardingSlice.actions;
export const { selectIsOnboarded, selectIsCheckInSetupOffered } = onboardingSlice.selectors;
