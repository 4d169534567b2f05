import { Platform } from 'react-native';

import { HEALTH_STORE_NAME } from '@/components/health/healthStoreName';

/** What the Permission screen shows for each read status that gave no data. */
export const CONNECTION_FAILURES = {
	denied: {
		icon: 'lock-closed-outline',
		title: 'Health access is off',
		message: 'Weekdiff was not allowed to read sleep, steps, workouts or mindfulness.',
		hasReconnectSteps: true,
	},
	empty: {
		icon: 'search-outline',
		title: 'No health data was found',
		// iOS reports a denial as an empty store.
		message: Platform.select({
			android: 'Health Connect has nothing from the last 12 weeks for the types that you allowed.',
			default: 'Either access is off, or Apple Health has nothing from the last 12 weeks.',
		}),
		hasReconnectSteps: true,
	},
	unavailable: {
		icon: 'phone-portrait-outline',
		title: 'Health data is not available',
		message: `This device does not offer ${HEALTH_STORE_NAME}. Check-ins still give you a weekly report.`,
		isPermanent: true,
	},
	update_required: {
		icon: 'download-outline',
		title: 'Health Connect needs an update',
		message: 'Install or update it from Google Play, then try again.',
		hasStoreLink: true,
	},
	failed: {
		icon: 'alert-circle-outline',
		title: 'Health data could not be read',
		message: 'Nothing was changed. Keep your phone unlocked and try again.',
		isError: true,
	},
};
