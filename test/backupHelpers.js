import { shareBackupFile } from '@/services/backup/exportFiles';

/** Returns the text of the backup file that `context` produces. */
export async function createBackupText(context) {
	await shareBackupFile(context);
	return context.files.getGeneratedFiles()[0].text;
}
