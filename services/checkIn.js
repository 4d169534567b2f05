import { AREAS } from '@/constants/subjects';
import { deleteAnswer, listAnswers, upsertAnswers } from '@/db/areaAnswers';
import { getWeekBounds } from '@/db/weeks';
import { convertAnswersToChoices, convertChoiceToAnswer } from '@/lib/checkInChoices';
import { AppError } from '@/lib/errors';
import { getOpenWeekId, getWeekDateRange, offsetWeekId } from '@/lib/weeks';
import { updateVersions } from '@/services/updateVersions';

async function loadCheckIn(connection, requestedWeekId, now) {
	const storedBounds = await getWeekBounds(connection);
	const openWeekId = getOpenWeekId(storedBounds.openWeekId, now);
	const weekId = requestedWeekId ?? openWeekId;
	if (weekId !== openWeekId && weekId !== offsetWeekId(openWeekId, -1)) {
		throw new AppError(
			'check_in_closed',
			`weekId ${weekId} is neither the open week ${openWeekId} nor the week before it`,
		);
	}
	return {
		weekId,
		...getWeekDateRange(weekId),
		isClosed: weekId !== openWeekId,
		choices: convertAnswersToChoices(await listAnswers(connection, weekId, weekId)),
	};
}

/** Returns the check-in of the open week (the default) or of the latest closed week. */
export function getCheckIn({ database, clock }, weekId) {
	return database.runQueries((connection) => loadCheckIn(connection, weekId, clock.getNow()));
}

/**
 * Saves the areas present in `choices`. In the open week, a null choice removes an answer. The
 * latest closed week accepts only first answers: `lockedAreas` lists the edits that it refused.
 */
export function saveCheckIn({ database, clock }, { weekId, choices }) {
	return database.runTransaction(async (connection) => {
		const now = clock.getNow();
		const { isClosed, choices: storedChoices } = await loadCheckIn(connection, weekId, now);
		const editedAreas = AREAS.filter(
			(area) => area in choices && choices[area] !== storedChoices[area],
		);
		const lockedAreas = editedAreas.filter((area) => isClosed && storedChoices[area] !== null);
		const savedAreas = editedAreas.filter((area) => !lockedAreas.includes(area));

		for (const area of savedAreas) {
			if (choices[area] === null) {
				await deleteAnswer(connection, weekId, area);
			} else {
				const answer = { weekId, area, answeredAt: now.toISOString() };
				await upsertAnswers(connection, [{ ...answer, ...convertChoiceToAnswer(choices[area]) }]);
			}
		}
		if (savedAreas.length > 0) await updateVersions(connection, { now, changedWeekId: weekId });
		return { isClosed, savedAreas, lockedAreas };
	});
}
