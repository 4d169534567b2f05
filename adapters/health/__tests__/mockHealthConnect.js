// The replies follow the Kotlin source of react-native-health-connect 4.1.3.
import { parseISO } from 'date-fns/parseISO';
import { NativeModules, Platform } from 'react-native';

import { aggregateSteps, filterByStart, NO_RECORDS } from './mockRecords';

export const SDK_STATUS = { unavailable: 1, updateRequired: 2, available: 3 };

const PAUSE_SEGMENT_TYPE = 39;
const LIST_NAME_BY_RECORD_TYPE = {
	Steps: 'steps',
	SleepSession: 'sleep',
	ExerciseSession: 'workouts',
	MindfulnessSession: 'mindful',
};
const RECORD_TYPES = Object.keys(LIST_NAME_BY_RECORD_TYPE);

const DEFAULT_STATE = {
	sdkStatus: SDK_STATUS.available,
	isInitialized: false,
	grantedTypes: RECORD_TYPES,
	typesGrantedOnRequest: RECORD_TYPES,
	errorCode: null,
	historyLimit: new Date(0),
	rejectsBeforeHistoryLimit: false,
	lastPageToken: null,
	records: {},
};

/** The mutable state behind the native module. */
export const healthConnectState = {};

function createNativeError(code) {
	return Object.assign(new Error(`Health Connect rejected with ${code}.`), { code });
}

function listGrantedPermissions() {
	if (!healthConnectState.isInitialized) throw createNativeError('CLIENT_NOT_INITIALIZED');
	return healthConnectState.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

/** Returns the records of `recordType` and the readable part of the range, or throws. */
function authorizeRead(recordType, { startTime, endTime }) {
	const { errorCode, historyLimit, rejectsBeforeHistoryLimit } = healthConnectState;
	const isGranted = listGrantedPermissions().some((granted) => granted.recordType === recordType);
	const isBeforeLimit = parseISO(startTime) < historyLimit;
	if (errorCode) throw createNativeError(errorCode);
	if (!isGranted || (isBeforeLimit && rejectsBeforeHistoryLimit)) {
		throw createNativeError('PERMISSION_ERROR');
	}
	return {
		records: { ...NO_RECORDS, ...healthConnectState.records }[LIST_NAME_BY_RECORD_TYPE[recordType]],
		from: isBeforeLimit ? historyLimit : parseISO(startTime),
		to: parseISO(endTime),
	};
}

/** `Instant.toString()` omits a zero fraction of a second. */
function formatInstant(timestamp) {
	return parseISO(timestamp).toISOString().replace('.000Z', 'Z');
}

function formatInterval({ start, end }) {
	return { startTime: formatInstant(start), endTime: formatInstant(end) };
}

const FORMATTER_BY_RECORD_TYPE = {
	Steps: (record) => ({ ...formatInterval(record), count: record.count }),
	SleepSession: ({ stages = [], ...record }) => ({
		...formatInterval(record),
		stages: stages.map((stage) => ({ ...formatInterval(stage), stage: stage.stage })),
	}),
	ExerciseSession: ({ pauses = [], segments = [], ...record }) => ({
		...formatInterval(record),
		segments: [...pauses, ...segments].map((segment) => ({
			...formatInterval(segment),
			segmentType: segment.segmentType ?? PAUSE_SEGMENT_TYPE,
		})),
	}),
	MindfulnessSession: formatInterval,
};

export const healthConnectModule = {
	getSdkStatus: jest.fn(async () => healthConnectState.sdkStatus),
	initialize: jest.fn(async () => {
		if (healthConnectState.sdkStatus !== SDK_STATUS.available) {
			throw createNativeError('SERVICE_UNAVAILABLE');
		}
		healthConnectState.isInitialized = true;
		return true;
	}),
	getGrantedPermissions: jest.fn(async () => listGrantedPermissions()),
	requestPermission: jest.fn(async () => {
		healthConnectState.grantedTypes = healthConnectState.typesGrantedOnRequest;
		return listGrantedPermissions();
	}),
	aggregateRecord: jest.fn(async ({ recordType, timeRangeFilter }) => {
		const { records, from, to } = authorizeRead(recordType, timeRangeFilter);
		const { count, countBySource } = aggregateSteps(records, from, to);
		return { COUNT_TOTAL: Math.round(count), dataOrigins: Object.keys(countBySource) };
	}),
	readRecords: jest.fn(async (recordType, { timeRangeFilter, pageSize = 1000, pageToken }) => {
		const { records, from, to } = authorizeRead(recordType, timeRangeFilter);
		const matches = filterByStart(records, from, to);
		const startIndex = Number(pageToken ?? 0);
		const endIndex = startIndex + pageSize;
		return {
			records: matches.slice(startIndex, endIndex).map(FORMATTER_BY_RECORD_TYPE[recordType]),
			pageToken: endIndex < matches.length ? String(endIndex) : healthConnectState.lastPageToken,
		};
	}),
	openHealthConnectSettings: jest.fn(),
};

export function resetHealthConnect(state) {
	Object.values(healthConnectModule).forEach((method) => method.mockClear());
	Object.assign(healthConnectState, DEFAULT_STATE, state);
}

NativeModules.HealthConnect = healthConnectModule;

// The library selects its native module on import. Selecting Android lets both Jest presets run it.
const selectSpy = jest.spyOn(Platform, 'select').mockImplementation((options) => options.android);
jest.requireActual('react-native-health-connect');
selectSpy.mockRestore();
