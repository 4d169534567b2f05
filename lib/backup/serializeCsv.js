import Papa from 'papaparse';

import { AREAS, SUBJECTS } from '@/constants/subjects';
import { formatSubjectValue } from '@/lib/subjectFormats';
import { getWeekIdOfDate } from '@/lib/weeks';

/** Papa Parse's default pattern does not match a formula that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const FRACTION_DIGIT_COUNT = 2;
const SLEEP_BASIS_LABELS = { asleep: 'Time asleep', in_bed: 'Time in bed' };

function createValueColumn(title, metric) {
	return [
		title,
		({ samples }) => {
			const value = samples[metric]?.value ?? null;
			return value === null ? null : Number(value.toFixed(FRACTION_DIGIT_COUNT));
		},
	];
}

function createCoverageColumn(title, metric) {
	return [title, ({ samples }) => samples[metric]?.daysCovered || null];
}

function formatAnswerCell(answer) {
	if (!answer) return null;
	return answer.notApplicable ? 'Not applicable' : formatSubjectValue(answer.area, answer.value);
}

/** Each column is `[title, getCell]`. A null or undefined cell is written empty. */
const COLUMNS = [
	['Version', (version) => version.versionNumber],
	['Week', (version) => version.weekId],
	['Start', (version) => version.startDate],
	['End', (version) => version.endDate],
	['Status', (version) => (version.status === 'open' ? 'In progress' : 'Closed')],
	createValueColumn('Sleep minutes a night', 'sleep_minutes'),
	['Sleep measured as', ({ samples }) => SLEEP_BASIS_LABELS[samples.sleep_minutes?.sleepBasis]],
	createCoverageColumn('Days recorded for sleep', 'sleep_minutes'),
	createValueColumn('Steps a day', 'steps'),
	createCoverageColumn('Days recorded for steps', 'steps'),
	createValueColumn('Workouts', 'workout_count'),
	createValueColumn('Workout minutes', 'workout_minutes'),
	createCoverageColumn('Days recorded for workouts', 'workout_count'),
	createValueColumn('Mindful minutes', 'mindful_minutes'),
	createCoverageColumn('Days recorded for mindfulness', 'mindful_minutes'),
	...AREAS.map((area) => [SUBJECTS[area].label, ({ answers }) => formatAnswerCell(answers[area])]),
	['Note', (version) => version.note],
	['Moments', (version) => version.momentTitles.join('\n')],
];

function groupInputsByVersion({ weeks, samples, answers, notes, moments }) {
	const weeksById = new Map(
		weeks.map((week) => [week.weekId, { ...week, samples: {}, answers: {}, momentTitles: [] }]),
	);
	for (const sample of samples) weeksById.get(sample.weekId).samples[sample.metric] = sample;
	for (const answer of answers) weeksById.get(answer.weekId).answers[answer.area] = answer;
	for (const { weekId, text } of notes) weeksById.get(weekId).note = text;
	for (const { date, title } of moments) {
		weeksById.get(getWeekIdOfDate(date))?.momentTitles.push(title);
	}
	return [...weeksById.values()].filter(({ versionNumber }) => versionNumber !== null);
}

/**
 * Writes one CSV row per version, oldest first.
 *
 * Text that a spreadsheet would evaluate gets a leading apostrophe. The byte-order mark makes
 * Excel read the file as UTF-8.
 *
 * @param {object} inputs - The lists `weeks`, `samples`, `answers`, `notes` and `moments`.
 * @returns {string}
 */
export function serializeCsv(inputs) {
	const table = {
		fields: COLUMNS.map(([title]) => title),
		data: groupInputsByVersion(inputs).map((version) =>
			COLUMNS.map(([, getCell]) => getCell(version)),
		),
	};
	return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
