import { createRehydratedStore } from '@/dev/createRehydratedStore';
import { completeOnboarding } from '@/store/onboardingSlice';

/** Persists the onboarding flag, so that the next `renderApp(dependencies)` skips Welcome. */
export async function markOnboarded(dependencies) {
	const { store, persistor } = await createRehydratedStore(dependencies);
	store.dispatch(completeOnboarding());
	await persistor.flush();
}
