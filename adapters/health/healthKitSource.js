import { secondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';
import AppleHealthKit from 'react-native-health';

import { getLocalDate } from '@/lib/weeks';

const READ_PERMISSIONS = ['StepCount', 'SleepAnalysis', 'Workout', 'MindfulSession'];
const HEALTH_APP_URL = 'x-apple-health://';

/** `AWAKE` and `UNKNOWN` samples have no stage and are dropped. */
const STAGE_BY_SLEEP_VALUE = {
	INBED: 'in_bed',
	ASLEEP: 'asleep',
	CORE: 'asleep',
	DEEP: 'asleep',
	REM: 'asleep',
};

/**
 * Matches `HKErrorAuthorizationNotDetermined` (5) and `HKErrorNoData` (11). Step and sleep queries
 * report the number in `code`; workout and mindfulness queries report it in `message`.
 */
const EMPTY_RESULT_ERROR_PATTERN = /com\.apple\.healthkit(?: Code=)?(?:5|11)\b/i;

function callHealthKit(methodName, ...parameters) {
	return new Promise((resolve, reject) => {
		AppleHealthKit[methodName](...parameters, (nativeError, result) => {
			if (nativeError) {
				const description = [nativeError.code, nativeError.message].filter(Boolean).join(' ');
				reject(new Error(`HealthKit ${methodName} failed: ${description}`));
			} else {
				resolve(result);
			}
		});
	});
}

/** Replies have offsets such as `+0200`; ECMAScript's date-time format requires `+02:00`. */
function createInterval(start, end) {
	const addOffsetColon = (timestamp) => timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
	return { start: addOffsetColon(start), end: addOffsetColon(end) };
}

/** Sums hourly totals, because a 1440-minute period drifts at a daylight saving transition. */
async function readSteps(range) {
	const hourlyTotals = await callHealthKit('getDailyStepCountSamples', range);
	const countByDate = new Map();
	for (const { startDate, value } of hourlyTotals) {
		const date = getLocalDate(parseISO(startDate));
		countByDate.set(date, (countByDate.get(date) ?? 0) + value);
	}
	// HealthKit includes the hour that starts at `endDate`.
	countByDate.delete(getLocalDate(parseISO(range.endDate)));
	return Array.from(countByDate, ([date, count]) => ({ date, count: Math.round(count) }));
}

async function readSleep(range) {
	const samples = await callHealthKit('getSleepSamples', range);
	return samples
		.filter(({ value }) => value in STAGE_BY_SLEEP_VALUE)
		.map(({ startDate, endDate, value }) => ({
			...createInterval(startDate, endDate),
			stage: STAGE_BY_SLEEP_VALUE[value],
		}));
}

async function readWorkouts(range) {
	const { data: workouts } = await callHealthKit('getAnchoredWorkouts', range);
	return workouts.map(({ start, end, duration }) => ({
		...createInterval(start, end),
		minutes: duration / secondsInMinute,
	}));
}

async function readMindfulSessions(range) {
	const sessions = await callHealthKit('getMindfulSession', range);
	return sessions.map(({ startDate, endDate }) => createInterval(startDate, endDate));
}

const READER_BY_METRIC = {
	steps: readSteps,
	sleep_minutes: readSleep,
	workout_count: readWorkouts,
	workout_minutes: readWorkouts,
	mindful_minutes: readMindfulSessions,
};

/** Never returns `denied`: HealthKit does not disclose whether read access was granted. */
async function getStatus() {
	return (await callHealthKit('isAvailable')) ? 'available' : 'unavailable';
}

async function requestRead() {
	const status = await getStatus();
	if (status === 'available') {
		await callHealthKit('initHealthKit', { permissions: { read: READ_PERMISSIONS } });
	}
	return status;
}

async function readSamples(metric, from, to) {
	const readMetric = READER_BY_METRIC[metric];
	if (!readMetric) throw new RangeError(`Unknown metric "${metric}".`);

	try {
		return await readMetric({ startDate: from.toISOString(), endDate: to.toISOString() });
	} catch (error) {
		if (EMPTY_RESULT_ERROR_PATTERN.test(error.message)) return [];
		throw error;
	}
}

async function openSettings() {
	await Linking.openURL(HEALTH_APP_URL);
}

export function createHealthKitSource() {
	return { getStatus, requestRead, readSamples, openSettings };
}
