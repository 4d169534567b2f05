import { configureStore } from '@reduxjs/toolkit';
import { KEY_PREFIX, persistReducer, persistStore } from 'redux-persist';

import { entitlementSchema, onboardingSchema } from '@/schemas/persistedState';
import { settingsSchema } from '@/schemas/settings';
import { createServiceContext } from '@/services/serviceContext';
import { api } from '@/store/api';
import { billingRequestSlice } from '@/store/billingRequestSlice';
import { entitlementSlice } from '@/store/entitlementSlice';
import { onboardingSlice } from '@/store/onboardingSlice';
import { persistenceSlice } from '@/store/persistenceSlice';
import { settingsSlice, updateSettings } from '@/store/settingsSlice';
import { createSliceStorage } from '@/store/sliceStorage';

/** The storage engine has its own serialization and timeout. */
const PERSIST_CONFIG = { serialize: false, deserialize: false, timeout: 0 };

export function createAppStore(dependencies) {
	function persistSlice(slice, storageOptions) {
		const storage = createSliceStorage({
			...storageOptions,
			slice,
			keyValueStorage: dependencies.keyValueStorage,
			dispatch: (action) => store.dispatch(action),
		});
		return {
			reducer: persistReducer({ ...PERSIST_CONFIG, key: slice.name, storage }, slice.reducer),
			removeStoredState: () => storage.removeItem(KEY_PREFIX + slice.name),
		};
	}

	const settings = persistSlice(settingsSlice, {
		schema: settingsSchema,
		createUpdateAction: updateSettings,
	});
	const onboarding = persistSlice(onboardingSlice, { schema: onboardingSchema });
	const entitlement = persistSlice(entitlementSlice, { schema: entitlementSchema, isCache: true });

	async function removePersistedUserState() {
		await settings.removeStoredState();
		await onboarding.removeStoredState();
	}

	const store = configureStore({
		reducer: {
			[api.reducerPath]: api.reducer,
			settings: settings.reducer,
			onboarding: onboarding.reducer,
			entitlement: entitlement.reducer,
			persistence: persistenceSlice.reducer,
			billingRequest: billingRequestSlice.reducer,
		},
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: {
					extraArgument: { ...createServiceContext(dependencies), removePersistedUserState },
				},
				// Both checks traverse the whole query cache on every action.
				immutableCheck: false,
				serializableCheck: false,
			}).concat(api.middleware),
	});
	return { store, persistor: persistStore(store) };
}
