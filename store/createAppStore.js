import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createServiceContext } from '@/services/serviceContext';
import { api } from '@/store/api';
import { entitlementSlice } from '@/store/entitlementSlice';
import { onboardingSlice } from '@/store/onboardingSlice';
import { settingsSlice } from '@/store/settingsSlice';

function persistSlice(slice, storage) {
	// A `timeout` of 0 disables the timer after which redux-persist writes the initial state.
	return persistReducer({ key: slice.name, storage, timeout: 0 }, slice.reducer);
}

export function createAppStore(dependencies) {
	const store = configureStore({
		reducer: {
			[api.reducerPath]: api.reducer,
			settings: persistSlice(settingsSlice, dependencies.keyValueStorage),
			onboarding: persistSlice(onboardingSlice, dependencies.keyValueStorage),
			entitlement: persistSlice(entitlementSlice, dependencies.keyValueStorage),
		},
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument: createServiceContext(dependencies) },
				// Both checks traverse the whole query cache on every action.
				immutableCheck: false,
				serializableCheck: false,
			}).concat(api.middleware),
	});
	return { store, persistor: persistStore(store) };
}
