import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { resetUserState } from '@/store/resetUserState';

export const settingsSlice = createSlice({
	name: 'settings',
	initialState: DEFAULT_SETTINGS,
	reducers: {
		updateSettings: (state, { payload }) => ({ ...state, ...payload }),
	},
	extraReducers: (builder) => builder.addCase(resetUserState, () => DEFAULT_SETTINGS),
	selectors: {
		selectSettings: (state) => state,
	},
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
