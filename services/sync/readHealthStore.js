import { addDays } from 'date-fns/addDays';

import { splitIntoBatches } from '@/lib/arrays';
import { AppError } from '@/lib/errors';
import { getWeekStartTime, offsetWeekId } from '@/lib/weeks';
import { awaitWithTimeout } from '@/services/awaitWithTimeout';

const READ_TIMEOUT_MS = 15_000;
/** Bounds the duration of one read, so that a long absence cannot time out on every attempt. */
const WEEKS_PER_READ = 4;

/** Intervals are read with a margin, so that no night or workout is cut at the range's edge. */
const SAMPLE_TYPES = {
	steps: { metric: 'steps', marginDayCount: 0 },
	sleep: { metric: 'sleep_minutes', marginDayCount: 1 },
	workouts: { metric: 'workout_count', marginDayCount: 1 },
	mindful: { metric: 'mindful_minutes', marginDayCount: 1 },
};

function readWeeks(healthSource, { metric, marginDayCount }, weekIds) {
	const from = addDays(getWeekStartTime(weekIds[0]), -marginDayCount);
	const to = addDays(getWeekStartTime(offsetWeekId(weekIds.at(-1), 1)), marginDayCount);
	return awaitWithTimeout(healthSource.readSamples(metric, from, to), READ_TIMEOUT_MS);
}

async function readAllTypes(healthSource, weekIds, onProgress) {
	const types = Object.keys(SAMPLE_TYPES);
	const samples = Object.fromEntries(types.map((type) => [type, []]));
	const reads = splitIntoBatches(weekIds, WEEKS_PER_READ)
		.reverse()
		.flatMap((batch) => types.map((type) => ({ type, batch })));
	for (const [readIndex, { type, batch }] of reads.entries()) {
		samples[type] = samples[type].concat(await readWeeks(healthSource, SAMPLE_TYPES[type], batch));
		onProgress?.((readIndex + 1) / reads.length);
	}
	return samples;
}

/** iOS does not disclose a revoked type, so a type is readable if known samples read back. */
async function listReadableMetrics(healthSource, probeWeeks) {
	const readableMetrics = [];
	for (const { metric, weekId } of probeWeeks) {
		const samples = await readWeeks(healthSource, { metric, marginDayCount: 0 }, [weekId]);
		if (samples.length > 0) readableMetrics.push(metric);
	}
	return readableMetrics;
}

/**
 * Reads the raw samples of `weekIds`, newest weeks first.
 *
 * Resolves to `{ status: 'available', samples, readableMetrics }`, or to `{ status }` with another
 * status of the health source. An error or a timeout of any read gives the status `failed`.
 */
export async function readHealthStore(
	{ healthSource, diagnostics },
	{ weekIds, probeWeeks },
	onProgress,
) {
	try {
		const status = await awaitWithTimeout(healthSource.getStatus(), READ_TIMEOUT_MS);
		if (status !== 'available') return { status };
		const samples = await readAllTypes(healthSource, weekIds, onProgress);
		const readableMetrics = await listReadableMetrics(healthSource, probeWeeks);
		return { status, samples, readableMetrics };
	} catch (error) {
		if (!(error instanceof AppError)) diagnostics.reportCrash(error);
		return { status: 'failed' };
	}
}
