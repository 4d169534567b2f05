import { HEALTH_STORE_NAME } from '@/components/health/healthStoreName';

/** The presentation of each `state` of the source status. */
export const HEALTH_STATES = {
	connected: {
		label: 'Connected',
		icon: 'heart',
		message: `Each time you open Weekdiff, it reads ${HEALTH_STORE_NAME}. It never writes there.`,
		actionLabel: 'Reconnect',
	},
	lapsed: {
		label: 'Disconnected',
		icon: 'heart-dislike-outline',
		message: `${HEALTH_STORE_NAME} has stopped sharing data. Earlier weeks are kept, and new ones show health data as missing until you reconnect.`,
		actionLabel: 'Reconnect',
	},
	denied: {
		label: 'No data',
		icon: 'heart-dislike-outline',
		message: `Either access is turned off, or ${HEALTH_STORE_NAME} has nothing recorded yet. Your reports show health data as missing.`,
		actionLabel: 'Connect health data',
	},
	not_asked: {
		label: 'Not connected',
		icon: 'heart-outline',
		message: `Connect ${HEALTH_STORE_NAME} to fill in your last 12 weeks. Weekdiff only reads it.`,
		actionLabel: 'Connect health data',
	},
};
