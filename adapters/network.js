import { getNetworkStateAsync } from 'expo-network';

export function createNetwork() {
	return {
		async isOnline() {
			const { isInternetReachable } = await getNetworkStateAsync();
			return isInternetReachable === true;
		},
	};
}
