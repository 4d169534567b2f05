import { AREAS } from '@/constants/subjects';

export const NOT_APPLICABLE = 'not_applicable';

/**
 * @typedef {1|2|3|4|5|'not_applicable'|null} Choice - Null is an unanswered area.
 */

/**
 * @param {import('./history').AreaAnswer[]} answers - Those of one week.
 * @returns {Record<string, Choice>} A choice for every area.
 */
export function convertAnswersToChoices(answers) {
	const choices = Object.fromEntries(AREAS.map((area) => [area, null]));
	for (const { area, value, notApplicable } of answers) {
		choices[area] = notApplicable ? NOT_APPLICABLE : value;
	}
	return choices;
}

/**
 * @param {Exclude<Choice, null>} choice
 * @returns {{value: number|null, notApplicable: boolean}}
 */
export function convertChoiceToAnswer(choice) {
	const notApplicable = choice === NOT_APPLICABLE;
	return { value: notApplicable ? null : choice, notApplicable };
}
