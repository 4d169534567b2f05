import { AREAS } from '@/constants/subjects';
import { deleteAnswer, listAnswers, upsertAnswers } from '@/db/areaAnswers';
import { getWeekBounds } from '@/db/weeks';
import { convertAnswersToChoices, convertChoiceToAnswer } from '@/lib/checkInChoices';
import { AppError } from '@/lib/errors';
import { getOpenWeekId, getWeekDateRange, isWeekId, offsetWeekId } from '@/lib/weeks';
import { updateVersions } from '@/services/updateVersions';

function requireAnswerableWeek(weekId, openWeekId) {
	if (!isWeekId(weekId) || weekId > openWeekId) {
		throw new AppError('not_found', `weekId ${weekId} is malformed or after ${openWeekId}`);
	}
	if (weekId !== openWeekId && weekId !== offsetWeekId(openWeekId, -1)) {
		throw new AppError(
			'check_in_closed',
			`weekId ${weekId} is neither the open week ${openWeekId} nor the week before it`,
		);
	}
}

async function loadCheckIn(connection, requestedWeekId, now) {
	const storedBounds = await getWeekBounds(connection);
	const openWeekId = getOpenWeekId(storedBounds.openWeekId, now);
	const weekId = requestedWeekId ?? openWeekId;
	requireAnswerableWeek(weekId, openWeekId);

	const isClosed = weekId !== openWeekId;
	const choices = convertAnswersToChoices(await listAnswers(connection, weekId, weekId));
	const lockedAreas = AREAS.filter((area) => isClosed && choices[area] !== null);
	return { weekId, ...getWeekDateRange(weekId), isClosed, choices, lockedAreas };
}

/** Returns the check-in of the open week (the default) or of the latest closed week. */
export function getCheckIn({ database, clock }, weekId) {
	return database.runQueries((connection) => loadCheckIn(connection, weekId, clock.getNow()));
}

/**
 * Saves the areas present in `choices`. In the open week, a null choice removes an answer. The
 * latest closed week accepts only first answers: `rejectedAreas` lists the edits that it refused.
 */
export function saveCheckIn({ database, clock }, { weekId, choices }) {
	return database.runTransaction(async (connection) => {
		const now = clock.getNow();
		const stored = await loadCheckIn(connection, weekId, now);
		const editedAreas = AREAS.filter(
			(area) => area in choices && choices[area] !== stored.choices[area],
		);
		const rejectedAreas = editedAreas.filter((area) => stored.lockedAreas.includes(area));
		const savedAreas = editedAreas.filter((area) => !rejectedAreas.includes(area));

		for (const area of savedAreas) {
			if (choices[area] === null) {
				await deleteAnswer(connection, weekId, area);
			} else {
				const answer = { weekId, area, answeredAt: now.toISOString() };
				await upsertAnswers(connection, [{ ...answer, ...convertChoiceToAnswer(choices[area]) }]);
			}
		}
		if (savedAreas.length > 0) await updateVersions(connection, { now, changedWeekId: weekId });
		return { isClosed: stored.isClosed, savedAreas, rejectedAreas };
	});
}
