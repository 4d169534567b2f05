const VERSION_PREFIX_PATTERN = /^v(?:ersion)?\s*(?=\d|$)/;
const YEAR_PATTERN = /^\d{4}$/;
const NUMBER_PATTERN = /^\d+$/;

function matchesTerm({ versionNumber, startDate, endDate }, term, monthNames) {
	const dates = [startDate, endDate];
	if (YEAR_PATTERN.test(term)) return dates.some((date) => date.startsWith(term));
	if (NUMBER_PATTERN.test(term)) return versionNumber === Number(term);
	return dates.some((date) => monthNames[Number(date.slice(5, 7)) - 1].includes(term));
}

/**
 * Keeps the versions that match every word of `searchText`. A word is a version number, a
 * four-digit year or part of a month name. A week that spans two months or years matches both.
 *
 * @template {{versionNumber: number, startDate: string, endDate: string}} Version
 * @param {Version[]} versions
 * @param {string} searchText - For example "v12", "2026" or "mar 2026". Blank keeps every version.
 * @param {string[]} monthNames - January first, in the device's language.
 * @returns {Version[]}
 */
export function filterVersions(versions, searchText, monthNames) {
	const terms = searchText
		.trim()
		.toLowerCase()
		.replace(VERSION_PREFIX_PATTERN, '')
		.split(/[\s,.]+/);
	const lowerCaseNames = monthNames.map((name) => name.toLowerCase());
	return versions.filter((version) =>
		terms.every((term) => matchesTerm(version, term, lowerCaseNames)),
	);
}
