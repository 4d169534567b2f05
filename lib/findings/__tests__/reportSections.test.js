import { createReportSections } from '@/lib/findings/reportSections';
import { createTestReport } from '@/test/createTestReport';
import { createInBedEntry, createPartialEntry } from '@/test/createWeeklyHistory';

const createSections = (entries) => createReportSections(createTestReport(entries));
const listCards = (entries) => createSections(entries).changeGroups.flatMap(({ cards }) => cards);
const listLabels = (entries) => entries.map(({ label }) => label);

describe('createReportSections', () => {
	it.each([
		[{ steps: [7100, 7100, 7320, 9240] }, '2,140', 'more a day', '30% above your baseline'],
		[{ sleep_minutes: [438, 438, 438, 365] }, '1h 13m', 'less a night', '17% below your baseline'],
		[{ workout_count: [4, 3] }, '1', 'fewer', '25% below the week before'],
		[{ mindful_minutes: [600, 1] }, '9h 59m', 'less', '99% below the week before'],
		[{ workout_count: [0, 1] }, '1', 'in total', 'After none the week before'],
		[{ workout_count: [3, 0] }, 'Down to none', null, 'Every day was recorded'],
		[{ steps: [6000] }, '6,000', 'a day', 'Newly recorded'],
		[{ steps: [6000, null, 6000] }, '6,000', 'a day', 'Recorded again'],
		[{ work: [4] }, 'Good', null, 'Your first answer'],
		[{ work: [4, 1] }, 'Good to Rough', null, 'Moved three steps down'],
		[{ learning: [2, 3, 4] }, 'Up two weeks running', null, 'One step each week'],
	])('gives the card of %j the headline %p', (entries, value, unit, caption) => {
		expect(listCards(entries)).toMatchObject([{ headline: { value, unit }, caption }]);
	});

	it('orders the groups by kind', () => {
		const { changeGroups } = createSections({ steps: [6000, 3000], work: [1, 5], family: [3] });

		expect(changeGroups.map(({ kind }) => kind)).toEqual(['added', 'increased', 'decreased']);
	});

	it('orders the cards of a group by size', () => {
		expect(listLabels(listCards({ steps: [6000, 7000], work: [1, 5] }))).toEqual(['Work', 'Steps']);
	});

	it('shows a partly recorded total as a lower bound', () => {
		const [card] = listCards({ workout_count: [2, createPartialEntry(4)] });

		expect(card.stats[1].value).toBe('At least 4');
		expect(card.remarks).toEqual(['With 5 of 7 days recorded, the real total may be higher.']);
	});

	it('shows workout time on the card of the count when both have one kind', () => {
		expect(listCards({ workout_count: [2, 4], workout_minutes: [60, 125] })).toMatchObject([
			{ label: 'Workouts', remarks: ['Workout time: 2h 5m, 108% above the week before.'] },
		]);
	});

	it('gives workout time its own card when the count is unchanged', () => {
		const cards = listCards({ workout_count: [2, 2], workout_minutes: [60, 125] });

		expect(listLabels(cards)).toEqual(['Workout time']);
	});

	it('joins unchanged workout metrics in one row', () => {
		const { unchangedRows } = createSections({
			workout_count: [3, 3],
			workout_minutes: [120, 125],
		});

		expect(unchangedRows).toMatchObject([{ label: 'Workouts', value: '3', unit: '· 2h 5m' }]);
	});

	it('names the in-bed basis', () => {
		const { unchangedRows } = createSections({ sleep_minutes: [400, createInBedEntry(520)] });

		expect(unchangedRows).toMatchObject([
			{ label: 'Time in bed', remark: 'The week before measured time asleep instead.' },
		]);
	});

	it('dates a previous answer that is older than the preceding week', () => {
		const [card] = listCards({ money: [1, null, null, 4] });

		expect(card.remarks).toEqual(['Your previous answer was 3 weeks earlier.']);
	});

	it('lists every subject without a value as missing, except a not applicable one', () => {
		const { missingRows } = createSections({
			steps: [createPartialEntry(6000, 2)],
			work: [3],
			family: ['not_applicable'],
		});

		expect(missingRows.map(({ label, value }) => `${label}: ${value}`)).toEqual([
			'Sleep: No data',
			'Steps: Too few days',
			'Workouts: No data',
			'Mindfulness: No data',
			'Money: Not answered',
			'Learning: Not answered',
		]);
	});
});
