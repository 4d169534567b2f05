import { selectComparableValues } from '@/lib/history';
import {
	createInBedEntry,
	createPartialEntry,
	createWeeklyHistory,
} from '@/test/createWeeklyHistory';

const WEEK_IDS = ['2026-W51', '2026-W52', '2026-W53'];

function selectValues(subject, entries) {
	return selectComparableValues(createWeeklyHistory({ [subject]: entries })[subject], WEEK_IDS);
}

describe('selectComparableValues', () => {
	it('gives null for a week without a numeric answer', () => {
		expect(selectValues('work', [null, 'not_applicable', 4]).values).toEqual([null, null, 4]);
	});

	it('skips a total that is a lower bound', () => {
		const entries = [0, createPartialEntry(2, 6), 3];
		expect(selectValues('workout_count', entries).values).toEqual([0, null, 3]);
	});

	it('keeps a mean of fewer than seven days', () => {
		expect(selectValues('steps', [createPartialEntry(5000, 3)]).values).toEqual([null, null, 5000]);
	});

	it('keeps only the basis of the latest week with sleep', () => {
		expect(selectValues('sleep_minutes', [400, createInBedEntry(500), null])).toEqual({
			values: [null, 500, null],
			sleepBasis: 'in_bed',
		});
	});
});
