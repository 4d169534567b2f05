export const STORAGE_MODES = [
	'working',
	'slow',
	'failing',
	'failing_writes',
	'unopenable',
	'newer_version',
	'unreadable_settings',
];

const SLOW_STATEMENT_MS = 3000;
const NEWER_SCHEMA_VERSION = 9999;
const PRAGMA_PATTERN = /^\s*PRAGMA\b/i;
const USER_VERSION_PATTERN = /^\s*PRAGMA user_version\b/i;

/**
 * Wraps the `sqlite` and `keyValueStorage` dependencies with switchable faults. `execAsync` and
 * PRAGMA statements are never delayed or rejected, so the database still opens and migrates.
 */
export function createFaultyStorage({ sqlite, keyValueStorage }) {
	let mode = 'working';
	// A promise, so that a relaunch also closes a connection that is still opening.
	let connectionPromise = null;

	function throwInMode(faultMode) {
		if (mode === faultMode) {
			throw new Error(`Dev storage mode is "${mode}".`);
		}
	}

	async function applyStatementFaults(sql) {
		if (PRAGMA_PATTERN.test(sql)) {
			return;
		}
		if (mode === 'slow') {
			await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS));
		}
		throwInMode('failing');
	}

	async function closeConnection() {
		const closingPromise = connectionPromise;
		connectionPromise = null;
		const [{ value: connection }] = await Promise.allSettled([closingPromise]);
		await connection?.closeAsync();
	}

	function wrapConnection(connection) {
		return {
			execAsync: (sql) => connection.execAsync(sql),
			async runAsync(sql, ...parameters) {
				await applyStatementFaults(sql);
				throwInMode('failing_writes');
				return connection.runAsync(sql, ...parameters);
			},
			async getAllAsync(sql, ...parameters) {
				await applyStatementFaults(sql);
				return connection.getAllAsync(sql, ...parameters);
			},
			async getFirstAsync(sql, ...parameters) {
				if (mode === 'newer_version' && USER_VERSION_PATTERN.test(sql)) {
					return { user_version: NEWER_SCHEMA_VERSION };
				}
				await applyStatementFaults(sql);
				return connection.getFirstAsync(sql, ...parameters);
			},
			closeAsync: closeConnection,
		};
	}

	return {
		sqlite: {
			...sqlite,
			async openConnection() {
				throwInMode('unopenable');
				await closeConnection();
				connectionPromise = sqlite.openConnection();
				return wrapConnection(await connectionPromise);
			},
		},
		keyValueStorage: {
			...keyValueStorage,
			async getItem(key) {
				throwInMode('unreadable_settings');
				return keyValueStorage.getItem(key);
			},
		},
		closeConnection,
		setMode(nextMode) {
			mode = nextMode;
		},
	};
}
