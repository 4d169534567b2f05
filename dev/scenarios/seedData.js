import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';

import { upsertAnswers } from '@/db/areaAnswers';
import { insertGoals } from '@/db/goals';
import { insertMoments } from '@/db/moments';
import { upsertNotes } from '@/db/notes';
import { generateAnswers } from '@/dev/scenarios/generateAnswers';
import { getLocalDate, getWeekId, getWeekStartTime, offsetWeekId } from '@/lib/weeks';
import { saveCheckIn } from '@/services/checkIn';
import { BACKFILL_WEEK_COUNT } from '@/services/sync/planHealthRead';
import { connectHealthSource, syncHealthData } from '@/services/sync/syncHealthData';
import { updateVersions } from '@/services/updateVersions';

function getRelativeWeekId({ clock }, weekOffset) {
	return offsetWeekId(getWeekId(clock.getNow()), weekOffset);
}

/** Connects early enough for `weekCount` closed weeks (at least 12), then catches up to now. */
export async function seedHealthData(context, weekCount) {
	const now = context.clock.getNow();
	context.clock.setNow(addWeeks(now, BACKFILL_WEEK_COUNT - weekCount));
	await connectHealthSource(context);
	context.clock.setNow(now);
	await syncHealthData(context);
}

export function seedClosedAnswers(context, weekCount) {
	return context.database.runTransaction(async (connection) => {
		await upsertAnswers(connection, generateAnswers(getRelativeWeekId(context, 0), weekCount));
		await updateVersions(connection, {
			now: context.clock.getNow(),
			changedWeekId: getRelativeWeekId(context, -weekCount),
		});
	});
}

export function seedOpenAnswers(context, choices) {
	return saveCheckIn(context, { weekId: getRelativeWeekId(context, 0), choices });
}

/** Each goal is `{ metric, direction }`; the first is the oldest. */
export function seedGoals(context, goals) {
	const createdAt = context.clock.getNow().toISOString();
	const rows = goals.map((goal) => ({ ...goal, createdAt }));
	return context.database.runTransaction((connection) => insertGoals(connection, rows));
}

/** Each moment is `{ title, weekOffset, dayIndex }`, relative to Monday of the open week. */
export function seedMoments(context, moments) {
	const createdAt = context.clock.getNow().toISOString();
	const rows = moments.map(({ title, weekOffset, dayIndex }) => {
		const weekStartTime = getWeekStartTime(getRelativeWeekId(context, weekOffset));
		return { title, date: getLocalDate(addDays(weekStartTime, dayIndex)), createdAt };
	});
	return context.database.runTransaction((connection) => insertMoments(connection, rows));
}

/** Each note is `{ text, weekOffset }`, relative to the open week. */
export function seedNotes(context, notes) {
	const updatedAt = context.clock.getNow().toISOString();
	const rows = notes.map(({ text, weekOffset }) => ({
		weekId: getRelativeWeekId(context, weekOffset),
		text,
		updatedAt,
	}));
	return context.database.runTransaction((connection) => upsertNotes(connection, rows));
}
