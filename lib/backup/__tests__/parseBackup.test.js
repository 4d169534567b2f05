import fc from 'fast-check';

import { describeBackupError } from '@/lib/backup/backupErrorText';
import { parseBackup } from '@/lib/backup/parseBackup';
import { createBackupText } from '@/test/backupHelpers';
import { createSeededContext } from '@/test/createSeededContext';
import { TEST_NOW } from '@/test/createTestDependencies';

let backupText;

function parseText(text, encoding = 'utf8') {
	return parseBackup(Buffer.from(text, encoding), TEST_NOW);
}

function getErrorText(text, encoding) {
	try {
		parseText(text, encoding);
		return null;
	} catch (error) {
		return describeBackupError(error);
	}
}

/** Returns the backup's text with `value` at the dotted `path`. */
function setBackupValue(path, value) {
	const backup = JSON.parse(backupText);
	const keys = path.split('.');
	const lastKey = keys.pop();
	keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
	return JSON.stringify(backup);
}

function reverseKeys(_, value) {
	const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
	return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

beforeAll(async () => {
	backupText = await createBackupText(await createSeededContext());
});

describe('parseBackup', () => {
	it.each([
		['a byte-order mark', (text) => `\uFEFF${text}`],
		[
			'indentation and CRLF',
			(text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'),
		],
		['reordered keys', (text) => JSON.stringify(JSON.parse(text, reverseKeys))],
	])('gives the same backup with %s', (_, rewriteText) => {
		expect(parseText(rewriteText(backupText))).toEqual(parseText(backupText));
	});

	it('rejects a file that is truncated anywhere', () => {
		const bytes = Buffer.from(backupText);
		fc.assert(
			fc.property(fc.integer({ min: 1, max: bytes.length - 1 }), (byteCount) => {
				expect(() => parseBackup(bytes.subarray(0, byteCount), TEST_NOW)).toThrow('not valid');
			}),
		);
	});

	it.each([
		['', 'This file is empty.'],
		['Version,Week\r\n1,2026-W53', 'This file is not a Weekdiff backup.'],
		['{"habits": []}', 'This file is not a Weekdiff backup.'],
		['null', 'This file is not a Weekdiff backup.'],
	])('names the cause for the text %j', (text, expectedText) => {
		expect(getErrorText(text)).toBe(expectedText);
	});

	it('rejects another encoding instead of altering a note', () => {
		expect(getErrorText(setBackupValue('notes.0.text', 'Café'), 'latin1')).toMatch('not UTF-8');
	});

	it.each([
		['formatVersion', 2, 'from a newer version of Weekdiff'],
		['weeks.0.id', '1926-W01', 'spans more than 100 years'],
		['weeks.0.id', '2128-W01', 'spans more than 100 years'],
		['weeks.0.id', '2025-W53', '“id” in entry 1 of “weeks” is out of range'],
		['weeks.1.id', '2020-W01', 'entry 2 of “weeks” does not follow the week before it'],
		['weeks.0.status', 'open', '“status” in entry 1 of “weeks” is out of range'],
		['samples.0.dailyValues.2', -1, '“dailyValues” in entry 1 of “samples” is out of range'],
		['samples.1.dailyValues.2', 0, '“dailyValues” in entry 2 of “samples” is out of range'],
		['samples.1.sleepBasis', null, '“sleepBasis” in entry 2 of “samples” is out of range'],
		[
			'samples.0.weekId',
			'2020-W01',
			'entry 1 of “samples” belongs to a week that the backup does not have',
		],
		['answers.2.value', 6, '“value” in entry 3 of “answers” is out of range'],
		['notes.0.text', 'a'.repeat(501), '“text” in entry 1 of “notes” is out of range'],
		['goals.1.metric', 'steps', 'entry 2 of “goals” repeats an earlier entry'],
		['moments.0.date', '2026-02-30', '“date” in entry 1 of “moments” is out of range'],
		['settings.reminderDay', 8, '“reminderDay” in “settings” is out of range'],
		['goals', undefined, '“goals” is missing'],
	])('names the cause for an invalid %s (case %#)', (path, value, expectedText) => {
		expect(getErrorText(setBackupValue(path, value))).toMatch(expectedText);
	});
});
