import fc from 'fast-check';

import { AREAS } from '@/constants/subjects';
import { NOT_APPLICABLE } from '@/lib/checkInChoices';

function createEntryListArbitrary(entry) {
	return fc.array(fc.option(entry, { freq: 4 }), { minLength: 2, maxLength: 10 });
}

function createMetricArbitrary(value, extraFields = {}) {
	const daysCovered = fc.constantFrom(7, 7, 7, 5, 3, 2, 1);
	// A total of 0 is stored only with 7 covered days.
	const entry = fc
		.record({ value, daysCovered, ...extraFields })
		.map((fields) => (fields.value === 0 ? { ...fields, daysCovered: 7 } : fields));
	return createEntryListArbitrary(entry);
}

const createPositiveArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const minutesArbitrary = fc.oneof(fc.constant(0), createPositiveArbitrary(0.2, 600));

/** Generates the argument of `createWeeklyHistory`, with gaps, partial weeks and both sleep bases. */
export const entriesArbitrary = fc.record({
	sleep_minutes: createMetricArbitrary(createPositiveArbitrary(200, 600), {
		sleepBasis: fc.constantFrom('asleep', 'asleep', 'in_bed'),
	}),
	steps: createMetricArbitrary(createPositiveArbitrary(100, 20000)),
	workout_count: createMetricArbitrary(fc.nat(5)),
	workout_minutes: createMetricArbitrary(minutesArbitrary),
	mindful_minutes: createMetricArbitrary(minutesArbitrary),
	...Object.fromEntries(
		AREAS.map((area) => [
			area,
			createEntryListArbitrary(fc.constantFrom(1, 2, 3, 4, 5, NOT_APPLICABLE)),
		]),
	),
});
