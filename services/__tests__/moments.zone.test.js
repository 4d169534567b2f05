import { seedClosedAnswers } from '@/dev/scenarios/seedData';
import { getMomentsPage, saveMoment } from '@/services/moments';
import { createTestContext } from '@/test/createTestContext';

const MOMENT = { title: 'Moved house', date: '2026-12-01' };

async function listFirstPage(context) {
	return (await getMomentsPage(context, 0)).rows;
}

describe('getMomentsPage', () => {
	it('continues with older moments on the next page', async () => {
		const context = createTestContext();
		for (let day = 1; day <= 9; day++) {
			await saveMoment(context, { ...MOMENT, date: `2026-06-0${day}` });
		}

		const pages = [await getMomentsPage(context, 0), await getMomentsPage(context, 1)];

		expect(pages).toMatchObject([
			{ hasNextPage: true },
			{ rows: [{ date: '2026-06-01' }], hasNextPage: false },
		]);
	});

	it('lists the newest date first', async () => {
		const context = createTestContext();
		for (const date of ['2026-06-01', '2027-03-01', '2025-01-01']) {
			await saveMoment(context, { ...MOMENT, date });
		}

		const moments = await listFirstPage(context);

		expect(moments.map(({ date }) => date)).toEqual(['2027-03-01', '2026-06-01', '2025-01-01']);
	});

	it.each([
		['1900-01-01', 'complete', null],
		['2026-12-13', 'complete', 5],
		['2026-12-14', 'partial', 6],
		['2027-01-03', 'partial', 8],
		['2027-01-04', 'waiting', 9],
		['2199-12-31', 'waiting', null],
	])('gives a moment on %s the state %s and version %s', async (date, state, versionNumber) => {
		const context = createTestContext();
		await seedClosedAnswers(context, 8);
		await saveMoment(context, { ...MOMENT, date });

		expect(await listFirstPage(context)).toMatchObject([{ versionNumber, comparison: { state } }]);
	});
});

describe('saveMoment', () => {
	it.each(['a', 'a'.repeat(60), '🎉'.repeat(60), '引っ越し', 'وظيفة جديدة', `"It's" \\ over`])(
		'stores the title %s without its surrounding spaces',
		async (title) => {
			const context = createTestContext();

			await saveMoment(context, { ...MOMENT, title: `  ${title} ` });

			expect(await listFirstPage(context)).toMatchObject([{ title }]);
		},
	);

	it.each([
		[{ title: '   ' }, 'Give this moment a title.'],
		[{ title: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
		[{ date: '2027-02-29' }, 'Choose a date.'],
		[{ date: '1899-12-31' }, 'Choose a year from 1900 to 2199.'],
	])('rejects %j', async (values, message) => {
		await expect(saveMoment(createTestContext(), { ...MOMENT, ...values })).rejects.toThrow(
			message,
		);
	});

	it('rejects an unknown id', async () => {
		const result = saveMoment(createTestContext(), { ...MOMENT, id: 'unknown' });

		await expect(result).rejects.toMatchObject({ code: 'not_found' });
	});
});
