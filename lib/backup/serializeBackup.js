import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '@/schemas/backup';

/**
 * Writes the text of a backup file. Whatever a restore derives again is omitted.
 *
 * @param {object} inputs - The lists `weeks`, `samples`, `answers`, `notes`, `goals` and `moments`.
 * @param {object} settings
 * @param {Date} now
 * @returns {string}
 */
export function serializeBackup(inputs, settings, now) {
	const { reminderDay, reminderTime, reminderNotify, reportNotify, appearance } = settings;
	return JSON.stringify({
		format: BACKUP_FORMAT,
		formatVersion: BACKUP_FORMAT_VERSION,
		createdAt: now.toISOString(),
		weeks: inputs.weeks.map(({ weekId, status }) => ({ id: weekId, status })),
		samples: inputs.samples.map(({ value, daysCovered, ...sample }) => sample),
		answers: inputs.answers,
		notes: inputs.notes,
		goals: inputs.goals.map(({ id, ...goal }) => goal),
		moments: inputs.moments.map(({ id, ...moment }) => moment),
		settings: { reminderDay, reminderTime, reminderNotify, reportNotify, appearance },
	});
}
