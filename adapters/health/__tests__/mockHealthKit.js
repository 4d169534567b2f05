// The replies follow the Objective-C source of react-native-health 1.19.0.
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { NativeModules } from 'react-native';

import { aggregateSteps, filterByStart, getActiveSeconds, NO_RECORDS } from './mockRecords';

export const HK_ERROR = { authorizationNotDetermined: 5, databaseInaccessible: 6, noData: 11 };

/** The mutable state behind the native module. */
export const healthKitState = {};

function formatTime(time) {
	return format(time, "yyyy-MM-dd'T'HH:mm:ss.SSSxx");
}

function formatInterval({ start, end }) {
	return { startDate: formatTime(parseISO(start)), endDate: formatTime(parseISO(end)) };
}

/** The shape of `RCTJSErrorFromNSError`. */
function createCodedError(errorCode) {
	return { code: `ECOM.APPLE.HEALTHKIT${errorCode}`, message: 'Query failed' };
}

/** The shape of `RCTMakeError`, which appends the description of the `NSError`. */
function createDescribedError(errorCode) {
	return {
		message: `error getting samplesError Domain=com.apple.healthkit Code=${errorCode} "Query failed"`,
	};
}

function mockQuery(createError, createReply) {
	return jest.fn(({ startDate, endDate }, callback) => {
		if (healthKitState.errorCode) {
			callback(createError(healthKitState.errorCode));
			return;
		}
		const records = { ...NO_RECORDS, ...healthKitState.records };
		callback(null, createReply(records, parseISO(startDate), parseISO(endDate)));
	});
}

function listHourlySteps({ steps }, from, to) {
	const hourlyTotals = [];
	for (let hourStart = from; hourStart <= to; hourStart = addHours(hourStart, 1)) {
		const hourEnd = addHours(hourStart, 1);
		const { count, countBySource } = aggregateSteps(steps, hourStart, hourEnd);
		if (count > 0) {
			hourlyTotals.unshift({
				startDate: formatTime(hourStart),
				endDate: formatTime(hourEnd),
				value: count,
				metadata: Object.entries(countBySource).map(([sourceId, quantity]) => ({
					sourceId,
					quantity,
				})),
			});
		}
	}
	return hourlyTotals;
}

export const healthKitModule = {
	isAvailable: jest.fn((callback) => callback(null, healthKitState.isAvailable)),
	initHealthKit: jest.fn((_options, callback) => callback(null, true)),
	getDailyStepCountSamples: mockQuery(createCodedError, listHourlySteps),
	getSleepSamples: mockQuery(createCodedError, ({ sleep }, from, to) =>
		filterByStart(sleep, from, to).map((record) => ({
			...formatInterval(record),
			value: record.value ?? 'ASLEEP',
		})),
	),
	getAnchoredWorkouts: mockQuery(createDescribedError, ({ workouts }, from, to) => ({
		anchor: 'YW5jaG9y',
		data: filterByStart(workouts, from, to).map((record) => ({
			start: formatTime(parseISO(record.start)),
			end: formatTime(parseISO(record.end)),
			duration: getActiveSeconds(record),
		})),
	})),
	getMindfulSession: mockQuery(createDescribedError, ({ mindful }, from, to) =>
		filterByStart(mindful, from, to).map(formatInterval),
	),
};

export function resetHealthKit(state) {
	Object.values(healthKitModule).forEach((method) => method.mockClear());
	Object.assign(healthKitState, { isAvailable: true, errorCode: null, records: {} }, state);
}

// A New Architecture module has its methods on its prototype, which the unpatched library loses.
NativeModules.AppleHealthKit = Object.create(healthKitModule);
