import { createMetricSample } from '@/lib/weeklySamples';
import { getEarliestWeekId } from '@/lib/weeks';

/**
 * Counts the versions that the Changelog listed when a backup was made: the closed weeks from the
 * first with a value or an answer or, before the first close, the version in progress.
 *
 * @param {object} backup - From `parseBackup`.
 * @returns {number}
 */
export function countBackupVersions({ weeks, samples, answers }) {
	const samplesWithValue = samples.filter((sample) => createMetricSample(sample).value !== null);
	const firstWeekId = getEarliestWeekId(
		[...samplesWithValue, ...answers].map(({ weekId }) => weekId),
	);
	if (firstWeekId === null) return 0;
	return Math.max(
		1,
		weeks.filter(({ id, status }) => id >= firstWeekId && status === 'closed').length,
	);
}
