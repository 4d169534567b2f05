import { getNetworkStateAsync } from 'expo-network';
import { createNetwork } from '@/adapters/network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

describe('isOnline', () => {
	it.each([
		[true, { type: 'WIFI', isConnected: true, isInternetReachable: true }],
		[false, { type: 'WIFI', isConnected: true, isInternetReachable: false }],
		[false, { type: 'NONE', isConnected: false, isInternetReachable: false }],
	])('returns %p for %j', async (expected, networkState) => {
		getNetworkStateAsync.mockResolvedValue(networkState);

		expect(await createNetwork().isOnline()).toBe(expected);
	});
});
