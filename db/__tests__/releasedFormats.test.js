import fs from 'node:fs';
import path from 'node:path';

import { listUserInputs } from '@/db/userInputs';
import { listStoredVersions } from '@/dev/replay/listStoredVersions';
import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';
import { parseBackup } from '@/lib/backup/parseBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { createServiceContext } from '@/services/serviceContext';
import { createTestContext } from '@/test/createTestContext';
import { TEST_NOW } from '@/test/createTestDependencies';

// The fixtures hold the same invented history, as a release wrote it. Never regenerate them.
function readFixture(fileName) {
	return fs.readFileSync(path.join(__dirname, '../../test/fixtures', fileName));
}

const BACKUP_V1 = JSON.parse(readFixture('backup-v1.json'));

function openDatabaseFixture(fileName) {
	return createServiceContext({ sqlite: createSqlJsSqlite(readFixture(fileName)) });
}

async function restoreBackupFixture(fileName) {
	const context = createTestContext();
	await restoreBackup(context, { backup: parseBackup(readFixture(fileName), TEST_NOW) });
	return context;
}

describe.each([
	['database-v1.db', openDatabaseFixture],
	['backup-v1.json', restoreBackupFixture],
])('%s', (fileName, openFixture) => {
	it('opens with every input', async () => {
		const { samples, answers, notes, goals, moments } = BACKUP_V1;
		const { database } = await openFixture(fileName);
		expect(await database.runQueries(listUserInputs)).toMatchObject({
			samples,
			answers,
			notes,
			goals,
			moments,
		});
	});

	it('opens with a report for every closed week', async () => {
		const versions = await listStoredVersions(await openFixture(fileName));
		expect(versions.map(({ weekId }) => weekId)).toEqual(
			BACKUP_V1.weeks.slice(0, -1).map(({ id }) => id),
		);
	});
});

describe('the settings of backup-v1.json', () => {
	it('are read whole', () => {
		expect(parseBackup(readFixture('backup-v1.json'), TEST_NOW).settings).toEqual(
			BACKUP_V1.settings,
		);
	});
});
