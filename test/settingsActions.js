import { pressButton } from '@/test/interactions';

export async function confirmDeleteAll() {
	await pressButton('Delete all data');
	await pressButton('Delete everything');
}

export async function chooseBackupFile({ files }, text) {
	files.setPickedFile({ name: 'backup.json', text });
	await pressButton('Choose a file');
}

/** Chooses a file that contains `text` on the Restore screen, and confirms the restore. */
export async function restoreBackupFile(context, text) {
	await chooseBackupFile(context, text);
	await pressButton('Restore this backup');
	await pressButton('Replace and restore');
}
