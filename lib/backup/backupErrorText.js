import { MAX_BACKUP_MEGABYTES, MAX_BACKUP_YEARS } from '@/lib/backup/parseBackup';

const TEXT_BY_CODE = {
	backup_too_large: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
	backup_empty: 'This file is empty.',
	backup_not_utf8:
		'This file is not UTF-8 text, as a Weekdiff backup is. If you edited the backup, save it as UTF-8.',
	backup_malformed: 'This file is cut short or damaged. Try another copy of your backup.',
	backup_foreign: 'This file is not a Weekdiff backup.',
	backup_too_new: 'This backup is from a newer version of Weekdiff. Update the app to restore it.',
	backup_span_too_long: `This backup spans more than ${MAX_BACKUP_YEARS} years, counting today.`,
};

const TEXT_BY_PROBLEM = {
	absent: 'is missing',
	invalid_value: 'is out of range or not valid',
	not_consecutive: 'does not follow the week before it',
	unknown_week: 'belongs to a week that the backup does not have',
	duplicate: 'repeats an earlier entry',
};

function describePath([sectionName, key, fieldName]) {
	if (key === undefined) return `“${sectionName}”`;
	if (typeof key === 'string') return `“${key}” in “${sectionName}”`;
	const entry = `entry ${key + 1} of “${sectionName}”`;
	return fieldName === undefined ? entry : `“${fieldName}” in ${entry}`;
}

/**
 * Words why a file cannot be restored.
 *
 * @param {{code: string, details?: object}} error - Any other code is a failed read.
 * @returns {string}
 */
export function describeBackupError({ code, details }) {
	if (code !== 'backup_invalid') return TEXT_BY_CODE[code] ?? 'This file could not be read.';
	return `In this backup, ${describePath(details.path)} ${TEXT_BY_PROBLEM[details.problem]}.`;
}
