export function createFakeKeyValueStorage() {
	const valuesByKey = new Map();

	return {
		async getItem(key) {
			return valuesByKey.get(key) ?? null;
		},
		async setItem(key, value) {
			valuesByKey.set(key, value);
		},
		async removeItem(key) {
			valuesByKey.delete(key);
		},
	};
}
