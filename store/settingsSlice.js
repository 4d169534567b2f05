import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '@/constants/settings';

export const settingsSlice = createSlice({
	name: 'settings',
	initialState: DEFAULT_SETTINGS,
	reducers: {
		updateSettings: (state, { payload }) => ({ ...state, ...payload }),
	},
	selectors: {
		selectSettings: (state) => state,
	},
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
