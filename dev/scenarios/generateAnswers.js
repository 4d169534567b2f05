import { convertChoiceToAnswer, NOT_APPLICABLE } from '@/lib/checkInChoices';
import { getWeekStartTime, offsetWeekId } from '@/lib/weeks';

/** Choices from the latest closed week backwards. Each list repeats, with its own period. */
const CHOICE_CYCLES = {
	work: [4, 4, 4, 3, 4, 3, 5, 4, 4, 3, 1, 2, 2, 3, 3, 2, 3, 3, 4, 3, 3, null, 3],
	family: [4, 4, 5, 5, 4, 4, 4, 3, 4, 4, 5, 4, 4, 2, 3, 3, 4],
	money: [3, null, 2, 4, 4, 4, 3, 3, 3, 3, 2, 3, 3, 4, 3, 3, 3, 2, 3],
	learning: [4, 3, 2, 2, 3, 3, 4, 4, 3, 3, NOT_APPLICABLE, 3, 3],
};

/** Generates the answers of the `weekCount` closed weeks before `openWeekId`. */
export function generateAnswers(openWeekId, weekCount) {
	const answers = [];
	for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
		const weekId = offsetWeekId(openWeekId, -1 - weekIndex);
		const answeredAt = getWeekStartTime(weekId).toISOString();
		for (const [area, cycle] of Object.entries(CHOICE_CYCLES)) {
			const choice = cycle[weekIndex % cycle.length];
			if (choice !== null)
				answers.push({ weekId, area, answeredAt, ...convertChoiceToAnswer(choice) });
		}
	}
	return answers;
}
