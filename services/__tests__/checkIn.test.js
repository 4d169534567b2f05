import { getCheckIn, saveCheckIn } from '@/services/checkIn';
import { getLatestVersion, getReport } from '@/services/reports';
import { syncHealthData } from '@/services/sync/syncHealthData';
import { createTestContext } from '@/test/createTestContext';

const WEEK_ID = '2027-W01';

let context;

function saveChoices(choices) {
	return saveCheckIn(context, { weekId: WEEK_ID, choices });
}

beforeEach(async () => {
	context = createTestContext();
	await saveChoices({ work: 4 });
});

describe('saveCheckIn', () => {
	it('keeps the answers of areas that it is not given', async () => {
		await saveChoices({ money: 'not_applicable' });
		expect((await getCheckIn(context)).choices).toEqual({
			work: 4,
			family: null,
			money: 'not_applicable',
			learning: null,
		});
	});

	it('edits an answer of the open week', async () => {
		await saveChoices({ work: 2 });
		expect((await getCheckIn(context)).choices.work).toBe(2);
	});

	it('removes the version in progress with its only answer', async () => {
		await saveChoices({ work: null });
		expect(await getLatestVersion(context)).toBeNull();
	});

	it('accepts only first answers once the week has ended', async () => {
		context.clock.advanceDays(3);
		expect(await saveChoices({ work: 1, family: 5 })).toEqual({
			isClosed: true,
			savedAreas: ['family'],
			rejectedAreas: ['work'],
		});
	});

	it('regenerates the report after a late answer', async () => {
		context.clock.advanceDays(3);
		await syncHealthData(context);
		await saveChoices({ family: 5 });
		expect((await getReport(context, WEEK_ID)).summary).toBe(
			'Your first version records work and family.',
		);
	});

	it('rejects a week before the latest closed one', async () => {
		context.clock.advanceDays(14);
		await expect(saveChoices({ family: 5 })).rejects.toMatchObject({ code: 'check_in_closed' });
	});

	it('keeps a closed week locked when the clock moves back into it', async () => {
		context.clock.advanceDays(3);
		await syncHealthData(context);
		context.clock.advanceDays(-3);
		expect((await saveChoices({ work: 1 })).rejectedAreas).toEqual(['work']);
	});
});
