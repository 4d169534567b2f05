import { SUBJECTS } from '@/constants/subjects';
import { formatCount } from '@/lib/textFormats';

// Stands for a future week with data; only its presence matters.
const FUTURE_VALUE = 1;

/** A total with fewer than 7 covered days is skipped, so it needs more than some data. */
const REQUIREMENTS_BY_AGGREGATION = {
	mean: 'of health data',
	total: 'with health data on all 7 days',
	answer: 'of check-in answers',
};

/**
 * Counts the further weeks with data after which an analysis has a result. Each one can move an
 * old week out of the window.
 *
 * @param {Array<number|null>} values - One per week, oldest first.
 * @param {number} windowLength - In weeks; may be infinite.
 * @param {(values: Array<number|null>) => boolean} isSufficient - True for a window without nulls.
 * @returns {number}
 */
export function countRequiredWeeks(values, windowLength, isSufficient) {
	let windowValues = values;
	let weekCount = 0;
	while (!isSufficient(windowValues)) {
		windowValues = [...windowValues, FUTURE_VALUE].slice(-windowLength);
		weekCount += 1;
	}
	return weekCount;
}

/**
 * @param {string} subject
 * @param {number} weekCount
 * @returns {string} For example "Needs 2 more weeks of health data."
 */
export function formatRequiredWeeks(subject, weekCount) {
	const requirement = REQUIREMENTS_BY_AGGREGATION[SUBJECTS[subject].aggregation];
	return `Needs ${formatCount(weekCount, 'more week')} ${requirement}.`;
}
