import { useContext } from 'react';

import { DependenciesContext } from '@/context/DependenciesContext';

/** Returns the adapters that the entry point passed to `AppRoot`. */
export function useDependencies() {
	return useContext(DependenciesContext);
}
