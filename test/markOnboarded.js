import { createAppStore } from '@/store/createAppStore';
import { completeOnboarding } from '@/store/onboardingSlice';

/** Persists the onboarding flag, so that the next `renderApp(dependencies)` skips Welcome. */
export async function markOnboarded(dependencies) {
	const { store, persistor } = createAppStore(dependencies);
	await new Promise((resolve) => {
		persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
	});
	store.dispatch(completeOnboarding());
	await persistor.flush();
}
