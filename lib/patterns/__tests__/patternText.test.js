import { createLinearValues, createPattern } from '@/lib/patterns/__tests__/patternFixtures';
import { describePattern, describePatternChart } from '@/lib/patterns/patternText';

function repeatValues(values, count) {
	return Array(count).fill(values).flat();
}

describe('describePattern', () => {
	it.each([
		['About 1,900 more steps a day over 26 weeks.', 'steps', createLinearValues(6000, 7930, 26)],
		['About 1 fewer workout a week over 12 weeks.', 'workout_count', createLinearValues(3, 2)],
		['About 1.5 more workouts a week over 12 weeks.', 'workout_count', createLinearValues(2, 3.5)],
		['About 1 hour less a night over 12 weeks.', 'sleep_minutes', createLinearValues(480, 420)],
		['About 1 minute more a week over 12 weeks.', 'mindful_minutes', createLinearValues(5, 6)],
		['Slightly more workouts a week over 201 weeks.', 'workout_count', [...Array(200).fill(0), 1]],
		['Close to 7h 15m a night throughout.', 'sleep_minutes', createLinearValues(430, 440)],
		['Up and down around 6,000 steps a day.', 'steps', repeatValues([3000, 9000, 9000, 3000], 3)],
		['No workouts in any recorded week.', 'workout_count', Array(12).fill(0)],
		['From around “Hard” toward “Good” over 12 weeks.', 'work', createLinearValues(2, 4)],
		['Slightly up over 12 weeks, and still around “Okay”.', 'work', [...Array(11).fill(3), 4]],
		['“Calm” in every answer.', 'money', Array(12).fill(4)],
		['Up and down around “Okay”.', 'money', repeatValues([1, 5, 5, 1], 3)],
	])('writes: %s', (expectedSentence, subject, values) => {
		expect(describePattern(createPattern(subject, values))).toBe(expectedSentence);
	});

	it('counts weeks from the first value to the last', () => {
		const values = [null, null, ...createLinearValues(6000, 8000), null];

		expect(describePattern(createPattern('steps', values))).toContain('over 12 weeks');
	});

	it('uses the ends of the answer scale when the fit exceeds it', () => {
		const values = [...Array(6).fill(1), ...Array(6).fill(5)];

		expect(describePattern(createPattern('work', values))).toContain('“Rough” toward “Great”');
	});
});

describe('describePatternChart', () => {
	it('names the extremes, the latest value, the gaps and the moments', () => {
		const pattern = createPattern('steps', [...createLinearValues(8000, 6000), null]);

		expect(describePatternChart(pattern, [{ title: 'New job' }])).toBe(
			'Chart of 13 weeks, falling. Lowest 6,000, highest 8,000, latest 6,000. 1 week left out. Moments: New job.',
		);
	});
});
