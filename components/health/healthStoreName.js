import { Platform } from 'react-native';

export const HEALTH_STORE_NAME = Platform.select({
	android: 'Health Connect',
	default: 'Apple Health',
});
