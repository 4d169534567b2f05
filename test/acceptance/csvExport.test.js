import { screen } from 'expo-router/testing-library';
import Papa from 'papaparse';

import { seedMoments, seedNotes } from '@/dev/scenarios/seedData';
import { saveCheckIn } from '@/services/checkIn';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { rejectCalls } from '@/test/faultInjection';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const WEEK = { steps: 6000, sleep: 420, workouts: [30] };
const WEEKS = [WEEK, WEEK, {}, WEEK, WEEK, { steps: [1000, 2000, 2000, 1000, 1000, 1000, 1000] }];

let context;

async function exportRows() {
	await renderApp(context, { url: '/settings/export' });
	await pressButton('Save spreadsheet');
	return Papa.parse(context.files.getGeneratedFiles()[0].text, { header: true }).data;
}

async function exportLatestClosedRow() {
	return (await exportRows()).find((row) => row.Week === '2026-W53');
}

beforeEach(async () => {
	context = await createOnboardedContext({ weeks: WEEKS });
});

describe('exporting a spreadsheet', () => {
	it('writes one row per version on the free tier', async () => {
		expect((await exportRows()).map((row) => Number(row.Version))).toEqual([1, 2, 3, 4, 5, 6, 7]);
	});

	it('distinguishes a missing value from zero', async () => {
		expect(await exportLatestClosedRow()).toMatchObject({
			'Steps a day': '1285.71',
			'Sleep minutes a night': '',
			Workouts: '0',
			'Mindful minutes': '',
		});
	});

	it('writes answers by label', async () => {
		await saveCheckIn(context, {
			weekId: '2026-W53',
			choices: { work: 4, money: 'not_applicable' },
		});

		expect(await exportLatestClosedRow()).toMatchObject({
			Work: 'Good',
			Family: '',
			Money: 'Not applicable',
		});
	});

	it('keeps quotes, line breaks and any script in a note', async () => {
		const text = 'She said "yes",\n東京へ; سفر 🎉';
		await seedNotes(context, [{ text, weekOffset: -1 }]);

		expect((await exportLatestClosedRow()).Note).toBe(text);
	});

	it.each(['=1+1', '+49 call', '-2 kg', '@home', '=A1\nsecond line'])(
		'escapes the formula prefix of %j',
		async (text) => {
			await seedNotes(context, [{ text, weekOffset: -1 }]);
			await seedMoments(context, [{ title: text, weekOffset: -1, dayIndex: 6 }]);

			expect(await exportLatestClosedRow()).toMatchObject({
				Note: `'${text}`,
				Moments: `'${text}`,
			});
		},
	);

	it('starts with a byte-order mark', async () => {
		await exportRows();

		expect(context.files.getGeneratedFiles()[0].text).toMatch(/^\uFEFFVersion,/);
	});

	it('reports a file that cannot be written', async () => {
		rejectCalls(context.files, 'shareTextFile');
		await renderApp(context, { url: '/settings/export' });

		await pressButton('Save spreadsheet');

		expect(screen.getByText('The spreadsheet could not be created')).toBeOnTheScreen();
	});
});
