import { hasUserInputs } from '@/db/userInputs';
import { awaitWithTimeout } from '@/services/awaitWithTimeout';

export const OPEN_TIMEOUT_MS = 20_000;

/**
 * Opens and migrates the database. The onboarding flag can be lost or unreadable, so when
 * `isOnboarded` is false, the contents decide whether this is a returning user.
 *
 * Rejects with the code `database_unopenable`, `database_too_new` or `timeout`.
 *
 * @returns {Promise<{isReturningUser: boolean}>}
 */
export function openDatabase({ database }, { isOnboarded }) {
	const result = database.runQueries(async (connection) => ({
		isReturningUser: isOnboarded || (await hasUserInputs(connection)),
	}));
	return awaitWithTimeout(result, OPEN_TIMEOUT_MS);
}
