import { formatComparisonLabel } from '@/lib/findings/comparisonLabel';
import { createTestReport } from '@/test/createTestReport';

describe('formatComparisonLabel', () => {
	it.each([
		['compared with v11', [6000, 6000, 6000, 6000]],
		['compared with v11', [6000, 6000, 6000, 8000]],
		['compared with your baseline', [6000, 6000, 11000, 8000]],
	])('gives %p for the steps %j', (expectedLabel, steps) => {
		const { findings } = createTestReport({ steps });
		expect(formatComparisonLabel({ versionNumber: 12, findings })).toBe(expectedLabel);
	});
});
