import { SUBJECT_IDS } from '@/constants/subjects';
import { classifyAreaChange } from '@/lib/classification/areaChange';
import {
	computeBaseline,
	isSignificantChange,
	selectBaselineRecords,
} from '@/lib/classification/baseline';
import { classifyMetricChange } from '@/lib/classification/metricChange';
import { findRecord, isArea, isLowerBound } from '@/lib/history';
import { createMetricSample } from '@/lib/weeklySamples';
import { offsetWeekId } from '@/lib/weeks';

/**
 * The classifier's result for one subject in one week. A finding with a `kind` is a change item.
 *
 * @typedef {object} Finding
 * @property {string} subject
 * @property {'added'|'removed'|'increased'|'decreased'|'changed'|'missing'|null} kind
 * @property {string} reason - The rule that decided `kind`.
 * @property {number|null} previous
 * @property {number|null} current
 * @property {number|null} baseline
 * @property {Array<{weekId: string, value: number}>} baselineWeeks - Up to 8, oldest first.
 * @property {number|null} reference - The value that `current` was measured against.
 * @property {'baseline'|'previous'|null} referenceType
 * @property {number|null} deltaPct
 * @property {{min: number, max: number}|null} usualRange
 * @property {boolean} isSignificant
 * @property {boolean} hasEarlierValue - Whether any earlier week has a value.
 * @property {boolean} [isPrecedingNotApplicable] - Set for areas only.
 * @property {number} [daysCovered] - This and the following properties are set for metrics only.
 * @property {Array<number|null>} [dailyValues]
 * @property {'asleep'|'in_bed'|null} [sleepBasis]
 * @property {'asleep'|'in_bed'|null} [baselineSleepBasis] - Basis of `previous` and
 *   `baselineWeeks`. It differs from `sleepBasis` only when `current` is null.
 * @property {boolean} [isSleepBasisChanged] - Whether the preceding week has the other basis.
 * @property {boolean} [isCurrentLowerBound]
 * @property {boolean} [isPreviousLowerBound]
 */

function listWeekValues(records) {
	return records.map(({ weekId, value }) => ({ weekId, value }));
}

function classifyMetric(metric, samples, { weekId, precedingWeekId }) {
	const getSample = (id) => findRecord(samples, id) ?? createMetricSample({ weekId: id, metric });
	const sample = getSample(weekId);
	const precedingSample = getSample(precedingWeekId);

	// A week without sleep has no basis of its own, and takes that of the latest week with sleep.
	const latestSample = samples.findLast((other) => other.weekId <= weekId && other.value !== null);
	const isComparable = (other) => other.sleepBasis === latestSample?.sleepBasis;
	const baselineSamples = selectBaselineRecords(samples.filter(isComparable), weekId);

	const qualifiers = {
		isSleepBasisChanged: precedingSample.value !== null && !isComparable(precedingSample),
		isPreviousLowerBound: isLowerBound(precedingSample),
		isCurrentLowerBound: isLowerBound(sample),
	};
	const change = classifyMetricChange({
		previous: qualifiers.isSleepBasisChanged ? null : precedingSample.value,
		current: sample.value,
		...computeBaseline(baselineSamples),
		...qualifiers,
	});
	return {
		...change,
		...qualifiers,
		baselineWeeks: listWeekValues(baselineSamples),
		isSignificant:
			change.reason === 'outside_usual_range' &&
			isSignificantChange(sample, baselineSamples, change.baseline),
		daysCovered: sample.daysCovered,
		dailyValues: sample.dailyValues,
		sleepBasis: sample.sleepBasis,
		baselineSleepBasis: latestSample?.sleepBasis ?? null,
	};
}

function classifyArea(answers, { weekId, precedingWeekId, secondPrecedingWeekId }) {
	const getValue = (id) => findRecord(answers, id)?.value ?? null;
	const precedingValue = getValue(precedingWeekId);
	const secondPrecedingValue = getValue(secondPrecedingWeekId);
	const hasPrecedingMove = precedingValue !== null && secondPrecedingValue !== null;
	const baselineAnswers = selectBaselineRecords(answers, weekId);
	return {
		...classifyAreaChange({
			previous: baselineAnswers.at(-1)?.value ?? null,
			current: getValue(weekId),
			notApplicable: findRecord(answers, weekId)?.notApplicable,
			hasPrecedingValue: precedingValue !== null,
			precedingMove: hasPrecedingMove ? precedingValue - secondPrecedingValue : null,
		}),
		baseline: computeBaseline(baselineAnswers).baseline,
		baselineWeeks: listWeekValues(baselineAnswers),
		isSignificant: false,
		isPrecedingNotApplicable: findRecord(answers, precedingWeekId)?.notApplicable ?? false,
	};
}

/**
 * Classifies every subject of one week.
 *
 * @param {import('../history').History} history - Holds the week, the two before it and each
 *   subject's baseline weeks. Later weeks are ignored.
 * @param {string} weekId
 * @param {string} [precedingWeekId] - The week to compare with; by default, the one before.
 * @returns {Finding[]} In subject order.
 */
export function classifyWeek(history, weekId, precedingWeekId = offsetWeekId(weekId, -1)) {
	const secondPrecedingWeekId = offsetWeekId(precedingWeekId, -1);
	const weekIds = { weekId, precedingWeekId, secondPrecedingWeekId };
	return SUBJECT_IDS.map((subject) => {
		const records = history[subject];
		const finding = isArea(subject)
			? classifyArea(records, weekIds)
			: classifyMetric(subject, records, weekIds);
		const hasEarlierValue = records.some((other) => other.weekId < weekId && other.value !== null);
		return { subject, hasEarlierValue, ...finding };
	});
}
