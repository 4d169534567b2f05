import { findBySubject } from '@/lib/findings/sections';
import { createWeeklySeries } from '@/lib/findings/weeklySeries';
import { createTestReport } from '@/test/createTestReport';

function createStepSeries(steps) {
	const { findings, weekId } = createTestReport({ steps });
	return createWeeklySeries(findBySubject(findings, 'steps'), weekId);
}

describe('createWeeklySeries', () => {
	it('returns null without an earlier value', () => {
		expect(createStepSeries([6000])).toBeNull();
	});

	it('splits the line at a gap and keeps its width', () => {
		const { segments } = createStepSeries([6000, 6100, null, null, 6200]);

		const weekIndexes = segments.map((segment) => segment.map(({ weekIndex }) => weekIndex));
		expect(weekIndexes).toEqual([[0, 1], [4]]);
	});

	it('plots no point for a missing current value', () => {
		expect(createStepSeries([6000, null]).segments).toEqual([[{ weekIndex: 0, value: 6000 }]]);
	});

	it('extends the domain to the usual range', () => {
		expect(createStepSeries([6000, 6000, 6000, 8000]).domain).toEqual({ min: 5100, max: 8000 });
	});

	it('summarizes the values, gaps and usual range', () => {
		expect(createStepSeries([6000, 6000, null, 6000, 8000]).summary).toBe(
			'Earlier weeks, oldest first: 6,000; 6,000; 6,000. 1 week left out. This version: 8,000. Usual range: 5,100 to 6,900.',
		);
	});
});
