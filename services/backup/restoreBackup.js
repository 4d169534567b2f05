import { getSourceStatus, setSourceStatus } from '@/db/sourceStatus';
import { replaceUserInputs } from '@/db/userInputs';
import { MAX_BACKUP_MEGABYTES, parseBackup } from '@/lib/backup/parseBackup';
import { AppError } from '@/lib/errors';
import { createMetricSample } from '@/lib/weeklySamples';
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

/** Replaces the database's contents with a backup from `pickBackupFile`, and derives its reports. */
export function restoreBackup(context, { backup, onProgress }) {
	cancelSync(context);
	return context.database.runTransaction(async (connection) => {
		await replaceUserInputs(connection, {
			...backup,
			weekIds: backup.weeks.map(({ id }) => id),
			samples: backup.samples.map((sample) => ({ ...sample, ...createMetricSample(sample) })),
		});
		// Without a last success, the next read is a backfill, and a lapse clears no restored week.
		const { state } = await getSourceStatus(connection);
		await setSourceStatus(connection, { state, lastSuccessAt: null, lastSuccessWeekId: null });
		await updateVersions(connection, { now: context.clock.getNow(), onProgress });
	});
}
