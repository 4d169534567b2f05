import { Linking } from 'react-native';
import {
	getGrantedPermissions,
	getSdkStatus,
	initialize,
	openHealthConnectSettings,
	requestPermission,
	SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { readDailySteps, readSessions } from '@/adapters/health/healthConnectQueries';
import {
	convertExerciseSession,
	convertMindfulnessSession,
	convertSleepSession,
} from '@/adapters/health/healthConnectSamples';

const PROVIDER_STORE_URL =
	'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const STATUS_BY_SDK_STATUS = {
	[SdkAvailabilityStatus.SDK_UNAVAILABLE]: 'unavailable',
	[SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]: 'update_required',
	[SdkAvailabilityStatus.SDK_AVAILABLE]: 'available',
};

const RECORD_TYPE_BY_METRIC = {
	steps: 'Steps',
	sleep_minutes: 'SleepSession',
	workout_count: 'ExerciseSession',
	workout_minutes: 'ExerciseSession',
	mindful_minutes: 'MindfulnessSession',
};

const CONVERTER_BY_RECORD_TYPE = {
	SleepSession: convertSleepSession,
	ExerciseSession: convertExerciseSession,
	MindfulnessSession: convertMindfulnessSession,
};

const RECORD_TYPES = [...new Set(Object.values(RECORD_TYPE_BY_METRIC))];
const READ_PERMISSIONS = [...RECORD_TYPES, 'ReadHealthDataHistory'].map((recordType) => ({
	accessType: 'read',
	recordType,
}));

async function getProviderStatus() {
	return STATUS_BY_SDK_STATUS[await getSdkStatus()];
}

async function openSettings() {
	if ((await getProviderStatus()) === 'available') {
		openHealthConnectSettings();
	} else {
		await Linking.openURL(PROVIDER_STORE_URL);
	}
}

export function createHealthConnectSource() {
	let isInitialized = false;

	/** Not cached: the user can change a grant in the system settings at any time. */
	async function getGrantedRecordTypes() {
		if (!isInitialized) isInitialized = await initialize();
		const permissions = await getGrantedPermissions();
		return RECORD_TYPES.filter((recordType) =>
			permissions.some((permission) => permission.recordType === recordType),
		);
	}

	async function getStatus() {
		const providerStatus = await getProviderStatus();
		if (providerStatus !== 'available') return providerStatus;
		return (await getGrantedRecordTypes()).length > 0 ? 'available' : 'denied';
	}

	async function requestRead() {
		const status = await getStatus();
		if (status === 'unavailable' || status === 'update_required') return status;
		await requestPermission(READ_PERMISSIONS);
		return getStatus();
	}

	async function readSamples(metric, from, to) {
		const recordType = RECORD_TYPE_BY_METRIC[metric];
		if (!recordType) throw new RangeError(`Unknown metric "${metric}".`);
		if (!(await getGrantedRecordTypes()).includes(recordType)) return [];

		if (recordType === 'Steps') return readDailySteps(from, to);
		const sessions = await readSessions(recordType, from, to);
		return sessions.flatMap(CONVERTER_BY_RECORD_TYPE[recordType]);
	}

	return { getStatus, requestRead, readSamples, openSettings };
}
