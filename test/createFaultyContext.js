import { createFaultyStorage } from '@/dev/environment/faultyStorage';
import { createTestContext } from '@/test/createTestContext';

/**
 * Creates a test context with `setStorageMode(mode)`, which takes one of `STORAGE_MODES`. A fault
 * affects an app rendered over the context, and not the context's own `database`.
 */
export function createFaultyContext(options) {
	const context = createTestContext(options);
	const { sqlite, setMode } = createFaultyStorage(context);
	return { ...context, sqlite, setStorageMode: setMode };
}
