export function createFakeDiagnostics() {
	return {
		async reportCrash() {},
	};
}
