import { minutesInHour } from 'date-fns/constants';

const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/**
 * @param {number} value
 * @returns {string} Rounded, with the device locale's digit grouping.
 */
export function formatInteger(value) {
	return integerFormat.format(Math.round(value));
}

/**
 * @param {number} value
 * @returns {string} With at most one fraction digit, in the device locale.
 */
export function formatDecimal(value) {
	return decimalFormat.format(value);
}

/**
 * @param {number} count
 * @param {string} noun - Singular; its plural ends in "s".
 * @returns {string} For example "1 workout" or "1.5 more workouts".
 */
export function formatCount(count, noun) {
	const countText = formatDecimal(count);
	return `${countText} ${noun}${countText === formatDecimal(1) ? '' : 's'}`;
}

/**
 * @param {string[]} words - At least one.
 * @returns {string} For example "sleep, steps and workouts".
 */
export function formatList(words) {
	return words.length === 1 ? words[0] : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

function splitDuration(totalMinutes) {
	const roundedMinutes = Math.round(totalMinutes);
	return {
		hours: Math.floor(roundedMinutes / minutesInHour),
		minutes: roundedMinutes % minutesInHour,
		isRoundedToZero: totalMinutes > 0 && roundedMinutes === 0,
	};
}

/**
 * @param {number} totalMinutes - Not negative.
 * @returns {string} For example "7h 15m", "7h 0m", "45m" or "<1m".
 */
export function formatShortDuration(totalMinutes) {
	const { hours, minutes, isRoundedToZero } = splitDuration(totalMinutes);
	if (isRoundedToZero) return '<1m';
	return hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`;
}

/**
 * @param {number} totalMinutes - Not negative.
 * @returns {string} For example "1 hour 13 minutes", "2 hours" or "under a minute".
 */
export function formatLongDuration(totalMinutes) {
	const { hours, minutes, isRoundedToZero } = splitDuration(totalMinutes);
	if (isRoundedToZero) return 'under a minute';
	if (hours === 0) return formatCount(minutes, 'minute');
	if (minutes === 0) return formatCount(hours, 'hour');
	return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}
