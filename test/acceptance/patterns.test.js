import { screen, within } from 'expo-router/testing-library';
import { Circle, Line, Path } from 'react-native-svg';

import { THEME_COLORS } from '@/constants/theme';
import { enterForeground } from '@/test/appState';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { pressButton, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const EXAMPLE_LABEL = /^Example, not your data/;
const DEFAULT_SENTENCE = 'About 2,500 more steps a day over 26 weeks.';

function createRisingWeeks(length) {
	return Array.from({ length }, (_, index) => ({ steps: 5000 + 100 * index }));
}

function createWeeksWithGap() {
	return createRisingWeeks(30).fill({}, 25, 26);
}

async function renderPatterns(options) {
	const context = await createOnboardedContext({
		weeks: createRisingWeeks(30),
		plan: 'yearly',
		...options,
	});
	await renderApp(context, { url: '/patterns' });
	return context;
}

function getPatternCard(subject) {
	return within(screen.getByTestId(`pattern-${subject}`));
}

describe('Patterns on the free tier', () => {
	it("shows a marked example instead of the user's data", async () => {
		await renderPatterns({ plan: null });

		expect(screen.getByLabelText(EXAMPLE_LABEL)).toBeOnTheScreen();
		expect(
			screen.queryByText(DEFAULT_SENTENCE, { includeHiddenElements: true }),
		).not.toBeOnTheScreen();
	});

	it('shows the patterns after a purchase', async () => {
		await renderPatterns({ plan: null });
		await pressButton('Get Patterns with Plus');

		await pressButton('Purchase');

		expect(screen.getByText(DEFAULT_SENTENCE)).toBeOnTheScreen();
	});

	it('returns to the example after a downgrade', async () => {
		const { billing } = await renderPatterns();
		billing.setMode('expired');

		await enterForeground();

		expect(screen.getByLabelText(EXAMPLE_LABEL)).toBeOnTheScreen();
	});
});

describe('Patterns on the paid tier', () => {
	it('labels each subject rising, falling or flat', async () => {
		const weeks = createRisingWeeks(12).map((week, index) => ({
			...week,
			sleep: 435,
			workouts: [60 - 3 * index],
		}));

		await renderPatterns({ weeks });

		expect(getPatternCard('steps').getByText('Rising')).toBeOnTheScreen();
		expect(getPatternCard('workout_minutes').getByText('Falling')).toBeOnTheScreen();
		expect(getPatternCard('sleep_minutes').getByText('Flat')).toBeOnTheScreen();
	});

	it.each([
		['12 weeks', 'About 1,100 more steps a day over 12 weeks.'],
		['1 year', 'About 5,100 more steps a day over 52 weeks.'],
		['All', 'About 5,900 more steps a day over 60 weeks.'],
	])('fits the range %s', async (rangeLabel, expectedSentence) => {
		await renderPatterns({ weeks: createRisingWeeks(60) });

		await selectOption(rangeLabel);

		expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
	});

	it('charts 520 weeks with an accessible summary', async () => {
		await renderPatterns({ weeks: createRisingWeeks(520) });

		await selectOption('All');

		expect(screen.getByLabelText(/^Chart of 520 weeks, rising. Lowest 5,000/)).toBeOnTheScreen();
	});

	it('breaks the line at a missing week', async () => {
		await renderPatterns({ weeks: createWeeksWithGap() });

		const paths = getPatternCard('steps').UNSAFE_getAllByType(Path);
		const valuePath = paths.find(({ props }) => props.stroke === THEME_COLORS.light.stepsChart);
		expect(valuePath.props.d.match(/M/g)).toHaveLength(2);
	});

	it('names only the moments of the range', async () => {
		await renderPatterns({
			moments: [
				{ title: 'Moved', weekOffset: -27, dayIndex: 6 },
				{ title: 'New job', weekOffset: -26, dayIndex: 0 },
				{ title: 'Holiday', weekOffset: 0, dayIndex: 0 },
			],
		});

		expect(getPatternCard('steps').getByLabelText(/Moments: New job\.$/)).toBeOnTheScreen();
	});

	it.each([
		['first', -26, 0],
		['last', -1, 1],
	])('aligns a marker with the dot of the %s week', async (_, weekOffset, dotIndex) => {
		const weeks = createRisingWeeks(26).fill({}, 1, 2);

		await renderPatterns({ weeks, moments: [{ title: 'New job', weekOffset, dayIndex: 2 }] });

		const dot = getPatternCard('steps').UNSAFE_getAllByType(Circle)[dotIndex];
		expect(getPatternCard('steps').UNSAFE_getByType(Line).props.x1).toBeCloseTo(dot.props.cx);
	});

	it('says how many more weeks a pattern needs', async () => {
		await renderPatterns({ weeks: createRisingWeeks(11) });

		expect(
			getPatternCard('steps').getByText('Needs 1 more week of health data.'),
		).toBeOnTheScreen();
	});

	it('offers a longer range that has enough weeks', async () => {
		await renderPatterns({ weeks: createWeeksWithGap() });
		await selectOption('12 weeks');

		await pressButton('Show 26 weeks');

		expect(screen.getByText(DEFAULT_SENTENCE)).toBeOnTheScreen();
	});

	it('shows an empty state before the first closed version', async () => {
		await renderPatterns({ weeks: [] });

		expect(screen.getByText('No patterns yet')).toBeOnTheScreen();
	});

	it('shows an error when a query fails', async () => {
		const { sqlite } = await renderPatterns();
		const connection = await sqlite.openConnection();
		await connection.execAsync('DROP TABLE moments');

		await selectOption('All');

		expect(screen.getByText('Patterns could not be loaded')).toBeOnTheScreen();
	});
});
