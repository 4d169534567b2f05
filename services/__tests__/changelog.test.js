import { seedClosedAnswers } from '@/dev/scenarios/seedData';
import { getChangelogPage } from '@/services/changelog';
import { saveCheckIn } from '@/services/checkIn';
import { getReport } from '@/services/reports';
import { createTestContext } from '@/test/createTestContext';

async function createContextWithVersions(versionCount, options) {
	const context = createTestContext(options);
	await seedClosedAnswers(context, versionCount);
	return context;
}

describe('getChangelogPage', () => {
	it('is empty without data', async () => {
		expect(await getChangelogPage(createTestContext(), 0)).toEqual({
			rows: [],
			hasNextPage: false,
		});
	});

	it('lists the open week while it is the only version', async () => {
		const context = createTestContext();
		await saveCheckIn(context, { weekId: '2027-W01', choices: { work: 4 } });
		expect((await getChangelogPage(context, 0)).rows).toMatchObject([
			{ versionNumber: 1, status: 'open', itemCounts: { added: 1 } },
		]);
	});

	it('continues with older versions on the next page', async () => {
		const context = await createContextWithVersions(14);
		expect(await getChangelogPage(context, 1)).toMatchObject({
			rows: [{ versionNumber: 2 }, { versionNumber: 1 }],
			hasNextPage: false,
		});
	});

	it('gives a locked row no content', async () => {
		const context = await createContextWithVersions(5);
		expect((await getChangelogPage(context, 0)).rows.at(-1)).toEqual({
			weekId: '2026-W49',
			versionNumber: 1,
			startDate: '2026-11-30',
			endDate: '2026-12-06',
			status: 'closed',
			isLocked: true,
		});
	});

	it('gives each row the summary of its report, across report batches', async () => {
		const context = await createContextWithVersions(32, { isPaid: true });
		const { rows } = await getChangelogPage(context, 0);
		expect(rows).toHaveLength(12);
		for (const { weekId, summary } of rows) {
			expect(await getReport(context, weekId)).toMatchObject({ summary });
		}
	});
});
