import { listAnswers, upsertAnswers } from '@/db/areaAnswers';
import { insertGoals, listGoals } from '@/db/goals';
import { listSamples, upsertSamples } from '@/db/metricSamples';
import { insertMoments, listMoments } from '@/db/moments';
import { listNotes, upsertNotes } from '@/db/notes';
import { getWeekBounds, insertWeeks, listWeeks } from '@/db/weeks';

/** Lists everything that cannot be derived again: all that a backup or an export holds. */
export async function listUserInputs(connection) {
	const { firstWeekId, openWeekId } = await getWeekBounds(connection);
	return {
		weeks: await listWeeks(connection, firstWeekId, openWeekId),
		samples: await listSamples(connection, firstWeekId, openWeekId),
		answers: await listAnswers(connection, firstWeekId, openWeekId),
		notes: await listNotes(connection, firstWeekId, openWeekId),
		goals: await listGoals(connection),
		moments: await listMoments(connection),
	};
}

/** Replaces every input and deletes every report. The last of `weekIds` is the open week. */
export async function replaceUserInputs(connection, inputs) {
	await connection.execAsync(`
		DELETE FROM reports;
		DELETE FROM notes;
		DELETE FROM area_answers;
		DELETE FROM metric_samples;
		DELETE FROM weeks;
		DELETE FROM goals;
		DELETE FROM moments;
	`);
	await insertWeeks(connection, inputs.weekIds, inputs.weekIds.at(-1) ?? null);
	await upsertSamples(connection, inputs.samples);
	await upsertAnswers(connection, inputs.answers);
	await upsertNotes(connection, inputs.notes);
	await insertGoals(connection, inputs.goals);
	await insertMoments(connection, inputs.moments);
}

/** Returns whether the database holds anything that the user recorded or connected. */
export async function hasUserInputs(connection) {
	const row = await connection.getFirstAsync(
		`SELECT EXISTS (SELECT 1 FROM weeks)
			OR EXISTS (SELECT 1 FROM goals)
			OR EXISTS (SELECT 1 FROM moments) AS has_inputs`,
	);
	return row.has_inputs === 1;
}
