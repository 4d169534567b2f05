import { createAppStore } from '@/store/createAppStore';

/** Creates the app's store outside React, and resolves once its persisted state has loaded. */
export async function createRehydratedStore(dependencies) {
	const { store, persistor } = createAppStore(dependencies);
	await new Promise((resolve) => {
		persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
	});
	await persistor.flush();
	return { store, persistor };
}
