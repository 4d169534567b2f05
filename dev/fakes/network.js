export function createFakeNetwork() {
	let isConnected = true;

	return {
		async isOnline() {
			return isConnected;
		},

		setOnline(isOnline) {
			isConnected = isOnline;
		},
	};
}
