import { updateSourceStatus } from '@/db/sourceStatus';
import { replaceUserInputs } from '@/db/userInputs';
import { MAX_BACKUP_MEGABYTES, parseBackup } from '@/lib/backup/parseBackup';
import { AppError } from '@/lib/errors';
import { omitPartialDay } from '@/lib/restoredWeek';
import { createMetricSample } from '@/lib/weeklySamples';
import { getLocalDate } from '@/lib/weeks';
import { cancelSync } from '@/services/sync/syncHealthData';
import { updateVersions } from '@/services/updateVersions';

const MAX_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Lets the user pick a file, and validates it. Resolves to null when the picker is cancelled. */
export async function pickBackupFile({ files, clock }) {
	const file = await files.pickFile();
	if (file === null) return null;
	if (file.byteCount > MAX_BYTE_COUNT) {
		throw new AppError('backup_too_large', `byteCount ${file.byteCount} exceeds ${MAX_BYTE_COUNT}`);
	}
	return { fileName: file.name, backup: parseBackup(await file.readBytes(), clock.getNow()) };
}

function createRestoredSamples(samples, { restoredWeekId, today }) {
	return samples
		.map((sample) => (sample.weekId === restoredWeekId ? omitPartialDay(sample, today) : sample))
		.map((sample) => ({ ...createMetricSample(sample), fetchedAt: sample.fetchedAt }));
}

/** Replaces the database's contents with a backup from `pickBackupFile`, and derives its reports. */
export function restoreBackup(context, { backup, onProgress }) {
	cancelSync(context);
	return context.database.runTransaction(async (connection) => {
		const now = context.clock.getNow();
		const weekIds = backup.weeks.map(({ id }) => id);
		const restoredWeekId = weekIds.at(-1) ?? null;
		const samples = createRestoredSamples(backup.samples, {
			restoredWeekId,
			today: getLocalDate(now),
		});
		await replaceUserInputs(connection, { ...backup, weekIds, samples });
		// Without a last success, the next read is a backfill, and a lapse clears no restored week.
		await updateSourceStatus(connection, {
			lastSuccessAt: null,
			lastSuccessWeekId: null,
			restoredWeekId,
		});
		await updateVersions(connection, { now, onProgress });
	});
}
