import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { pickBackupFile, restoreBackup } from '@/services/backup/restoreBackup';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { createBackupText } from '@/test/backupHelpers';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createSeededContext } from '@/test/createSeededContext';
import { createTestContext } from '@/test/createTestContext';

let backupText;
let expectedVersions;

async function restoreText(context, text, onProgress) {
	context.files.setPickedFile({ name: 'backup.json', text });
	const { backup } = await pickBackupFile(context);
	await restoreBackup(context, { backup, onProgress });
	return context;
}

beforeAll(async () => {
	const context = await createSeededContext(60);
	backupText = await createBackupText(context);
	expectedVersions = await listStoredVersions(context);
});

describe('restoreBackup', () => {
	it('derives identical reports', async () => {
		const context = await restoreText(createTestContext(), backupText);
		expect(await listStoredVersions(context)).toEqual(expectedVersions);
	});

	it('replaces every existing input', async () => {
		const context = await restoreText(await createSeededContext(70), backupText);
		expect(await createBackupText(context)).toBe(backupText);
	});

	it('restores a backup without any data', async () => {
		const emptyBackupText = await createBackupText(createTestContext());
		const context = await restoreText(await createSeededContext(), emptyBackupText);
		expect(await listStoredVersions(context)).toEqual([]);
	});

	it('closes the weeks that elapsed since the backup', async () => {
		const context = createTestContext();
		context.clock.advanceDays(21);
		await restoreText(context, backupText);
		expect(await listStoredVersions(context)).toHaveLength(63);
	});

	it('reports progress on a long history', async () => {
		const ratios = [];
		await restoreText(createTestContext(), backupText, (ratio) => ratios.push(ratio));
		expect(ratios).toEqual([1 / 3, 2 / 3, 1]);
	});

	it('loses nothing to an empty health store on a new phone', async () => {
		const context = await restoreText(createTestContext(), backupText);
		await connectHealthSource(context);
		expect(await createBackupText(context)).toBe(backupText);
	});

	it('loses nothing to a lapse on a phone that was connected', async () => {
		const context = await restoreText(await createSeededContext(), backupText);
		context.healthSource.setMode('empty');
		await syncHealthData(context);
		expect(await createBackupText(context)).toBe(backupText);
	});

	it('keeps its versions when the new health store has only the latest days', async () => {
		const history = createHealthHistory([{ steps: [null, null, null, null, 900, 900, 900] }]);
		const context = await restoreText(createTestContext({ history }), backupText);
		await connectHealthSource(context);
		expect(await listStoredVersions(context)).toEqual(expectedVersions);
	});
});

describe('pickBackupFile', () => {
	it('refuses a file over 20 MB without reading it', async () => {
		const context = createTestContext();
		const file = { name: 'video.mp4', byteCount: 20_000_001, readBytes: jest.fn() };
		jest.spyOn(context.files, 'pickFile').mockResolvedValue(file);
		await expect(pickBackupFile(context)).rejects.toMatchObject({ code: 'backup_too_large' });
		expect(file.readBytes).not.toHaveBeenCalled();
	});
});
