import { addYears } from 'date-fns/addYears';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { findConsistencyViolation } from '@/lib/backup/backupConsistency';
import { AppError } from '@/lib/errors';
import { getWeekStartTime } from '@/lib/weeks';
import {
	BACKUP_FORMAT,
	BACKUP_FORMAT_VERSION,
	backupContentsSchema,
	backupHeaderSchema,
} from '@/schemas/backup';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_YEARS = 100;

function decodeText(bytes) {
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch {
		throw new AppError('backup_not_utf8', 'The file is not valid UTF-8');
	}
}

function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch (error) {
		const resemblesBackup = text.trimStart().startsWith('{') || text.includes(BACKUP_FORMAT);
		const code = resemblesBackup ? 'backup_malformed' : 'backup_foreign';
		throw new AppError(code, `The file is not valid JSON: ${error.message}`);
	}
}

function checkFormat(json) {
	if (json?.format !== BACKUP_FORMAT) {
		throw new AppError('backup_foreign', `format is not "${BACKUP_FORMAT}"`);
	}
	if (json.formatVersion > BACKUP_FORMAT_VERSION) {
		throw new AppError(
			'backup_too_new',
			`formatVersion is ${json.formatVersion}; the latest known is ${BACKUP_FORMAT_VERSION}`,
		);
	}
}

function createValidationError({ path, problem }) {
	return new AppError('backup_invalid', `${path.join('.')}: ${problem}`, { path, problem });
}

function parseWithSchema(schema, json) {
	const { data, error } = schema.safeParse(json);
	if (!error) return data;
	const [{ path, received }] = error.issues;
	const problem = received === 'undefined' ? 'absent' : 'invalid_value';
	throw createValidationError({ path, problem });
}

/** A restore adds every week up to `now`, so `now` counts toward the span. */
function checkSpan(weeks, now) {
	const times = [now, ...weeks.map(({ id }) => getWeekStartTime(id))];
	if (max(times) > addYears(min(times), MAX_BACKUP_YEARS)) {
		throw new AppError('backup_span_too_long', `weeks span over ${MAX_BACKUP_YEARS} years`);
	}
}

/**
 * Parses and validates a whole backup file.
 *
 * @param {Uint8Array} bytes - UTF-8, with or without a byte-order mark.
 * @param {Date} now
 * @returns {object} `createdAt`, `settings` and the six lists.
 * @throws {AppError} With a `backup_` code that names the cause.
 */
export function parseBackup(bytes, now) {
	if (bytes.length === 0) throw new AppError('backup_empty', 'The file has 0 bytes');
	const json = parseJson(decodeText(bytes));
	checkFormat(json);

	const header = parseWithSchema(backupHeaderSchema, json);
	checkSpan(header.weeks, now);

	const backup = { ...header, ...parseWithSchema(backupContentsSchema, json) };
	const violation = findConsistencyViolation(backup);
	if (violation) throw createValidationError(violation);
	return backup;
}
