// The mocks come first: both libraries read `NativeModules` when they are imported.
import { healthConnectState, resetHealthConnect, SDK_STATUS } from './mockHealthConnect';
import { healthKitState, HK_ERROR, resetHealthKit } from './mockHealthKit';
import { aggregateSteps, getActiveSeconds } from './mockRecords';

import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { createHealthConnectSource } from '@/adapters/health/healthConnectSource';
import { createHealthKitSource } from '@/adapters/health/healthKitSource';
import { createFakeClock } from '@/dev/fakes/clock';
import { createFakeHealthSource } from '@/dev/fakes/healthSource';
import { computeDailyValues } from '@/lib/dailyValues';

export function createIosSource(nativeState) {
	resetHealthKit(nativeState);
	return createHealthKitSource();
}

export function createAndroidSource(nativeState) {
	resetHealthConnect(nativeState);
	return createHealthConnectSource();
}

function convertToHistory({ steps = [], sleep = [], workouts = [], mindful = [] }) {
	const stepDates = new Set(steps.map(({ start }) => start.slice(0, 'yyyy-MM-dd'.length)));
	return {
		steps: [...stepDates].map((date) => ({
			date,
			count: aggregateSteps(steps, parseISO(date), addDays(parseISO(date), 1)).count,
		})),
		sleep: sleep.map(({ start, end }) => ({ start, end, stage: 'asleep' })),
		workouts: workouts.map((workout) => ({
			start: workout.start,
			end: workout.end,
			minutes: getActiveSeconds(workout) / 60,
		})),
		mindful,
	};
}

function createIosFixture(records) {
	return {
		source: createIosSource({ records }),
		setRecords: (nextRecords) => Object.assign(healthKitState, { records: nextRecords }),
		revokeAccess: () => Object.assign(healthKitState, { records: {} }),
		failReads: () => Object.assign(healthKitState, { errorCode: HK_ERROR.databaseInaccessible }),
		removeProvider: () => Object.assign(healthKitState, { isAvailable: false }),
	};
}

function createAndroidFixture(records) {
	return {
		source: createAndroidSource({ records }),
		setRecords: (nextRecords) => Object.assign(healthConnectState, { records: nextRecords }),
		revokeAccess: () => Object.assign(healthConnectState, { grantedTypes: [] }),
		failReads: () => Object.assign(healthConnectState, { errorCode: 'IO_EXCEPTION' }),
		removeProvider: () => Object.assign(healthConnectState, { sdkStatus: SDK_STATUS.unavailable }),
	};
}

function createFakeFixture(records) {
	const clock = createFakeClock(parseISO('2030-01-01'));
	const source = createFakeHealthSource({ clock, history: convertToHistory(records) });
	return {
		source,
		revokeAccess: () => source.setMode('lapsed'),
		failReads: () => source.setMode('failing'),
		removeProvider: () => source.setMode('unavailable'),
	};
}

/** Rows for `describe.each`: a name, and a function from records to a source and its controls. */
export const ADAPTER_FIXTURES = [
	['HealthKit', createIosFixture],
	['Health Connect', createAndroidFixture],
];
export const SOURCE_FIXTURES = [...ADAPTER_FIXTURES, ['the fake', createFakeFixture]];

/** Returns `{ start, end }` for two local times of one date. */
export function createInterval(date, startTime, endTime) {
	return { start: `${date}T${startTime}`, end: `${date}T${endTime}` };
}

export function readRange(source, metric, fromDate, toDate) {
	return source.readSamples(metric, parseISO(fromDate), parseISO(toDate));
}

/** Reads every type and returns each daily series as an object keyed by date. */
export async function readDailyValues(source, fromDate, toDate) {
	const dailyValues = computeDailyValues({
		steps: await readRange(source, 'steps', fromDate, toDate),
		sleep: await readRange(source, 'sleep_minutes', fromDate, toDate),
		workouts: await readRange(source, 'workout_count', fromDate, toDate),
		mindful: await readRange(source, 'mindful_minutes', fromDate, toDate),
	});
	return Object.fromEntries(
		Object.entries(dailyValues).map(([name, series]) => [name, Object.fromEntries(series)]),
	);
}
