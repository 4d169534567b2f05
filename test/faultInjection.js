const STATEMENT_METHOD_NAMES = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

export const INJECTED_ERROR = new Error('Injected failure');

/** Makes every call of `dependency[methodName]` reject. Returns the spy. */
export function rejectCalls(dependency, methodName) {
	return jest.spyOn(dependency, methodName).mockRejectedValue(INJECTED_ERROR);
}

/** Makes the next call of `dependency[methodName]` reject. Returns the spy. */
export function rejectNextCall(dependency, methodName) {
	return jest.spyOn(dependency, methodName).mockRejectedValueOnce(INJECTED_ERROR);
}

/** Makes every call of `dependency[methodName]` stay pending. Returns the spy. */
export function suspendCalls(dependency, methodName) {
	return jest.spyOn(dependency, methodName).mockReturnValue(new Promise(() => {}));
}

/** Defers the next call of `dependency[methodName]` until the returned function is called. */
export function suspendNextCall(dependency, methodName) {
	const originalMethod = dependency[methodName];
	let resumeCall;
	const resumption = new Promise((resolve) => (resumeCall = resolve));
	jest.spyOn(dependency, methodName).mockImplementationOnce(async (...parameters) => {
		await resumption;
		return originalMethod(...parameters);
	});
	return resumeCall;
}

/** Awaits `onStatement(sql)` before each statement of `connection`. A throw rejects the statement. */
export function interceptStatements(connection, onStatement) {
	for (const methodName of STATEMENT_METHOD_NAMES) {
		const runStatement = connection[methodName];
		connection[methodName] = async (sql, ...parameters) => {
			await onStatement(sql);
			return runStatement(sql, ...parameters);
		};
	}
}
