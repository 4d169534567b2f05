import { createSlice } from '@reduxjs/toolkit';

import { resetUserState } from '@/store/resetUserState';

const INITIAL_STATE = { faultsBySliceName: {}, latestWriteFailure: null };

/** The storage faults of the persisted slices since launch. A fault is `unreadable` or `unsaved`. */
export const persistenceSlice = createSlice({
	name: 'persistence',
	initialState: INITIAL_STATE,
	reducers: {
		recordReadFailure(state, { payload: sliceName }) {
			state.faultsBySliceName[sliceName] = 'unreadable';
		},
		recordWriteFailure(state, { payload: sliceName }) {
			state.faultsBySliceName[sliceName] = 'unsaved';
			state.latestWriteFailure = { sliceName };
		},
		recordWriteSuccess(state, { payload: sliceName }) {
			delete state.faultsBySliceName[sliceName];
		},
	},
	extraReducers: (builder) => builder.addCase(resetUserState, () => INITIAL_STATE),
	selectors: {
		selectSettingsFault: (state) => state.faultsBySliceName.settings ?? null,
		selectLatestWriteFailure: (state) => state.latestWriteFailure,
	},
});

export const { recordReadFailure, recordWriteFailure, recordWriteSuccess } =
	persistenceSlice.actions;
export const { selectSettingsFault, selectLatestWriteFailure } = persistenceSlice.selectors;
