import { NativeModules, Platform } from 'react-native';

describe('createHealthSource', () => {
	it('works with only the native module of the current platform', async () => {
		Object.assign(
			NativeModules,
			Platform.select({
				ios: { AppleHealthKit: { isAvailable: (callback) => callback(null, false) } },
				android: { HealthConnect: { getSdkStatus: async () => 1 } },
			}),
		);
		const { createHealthSource } = jest.requireActual('@/adapters/health/healthSource');

		expect(await createHealthSource().getStatus()).toBe('unavailable');
	});
});
