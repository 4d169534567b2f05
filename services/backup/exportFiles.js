import { listUserInputs } from '@/db/userInputs';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { serializeCsv } from '@/lib/backup/serializeCsv';
import { getLocalDate } from '@/lib/weeks';

export async function shareBackupFile({ database, files, clock, settings }) {
	const now = clock.getNow();
	await files.shareTextFile({
		fileName: `weekdiff-backup-${getLocalDate(now)}.json`,
		text: serializeBackup(await database.runQueries(listUserInputs), settings, now),
		mimeType: 'application/json',
	});
}

export async function shareCsvFile({ database, files, clock }) {
	await files.shareTextFile({
		fileName: `weekdiff-versions-${getLocalDate(clock.getNow())}.csv`,
		text: serializeCsv(await database.runQueries(listUserInputs)),
		mimeType: 'text/csv',
	});
}
