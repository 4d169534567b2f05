import { seedClosedAnswers } from '@/dev/scenarios/seedData';
import { saveNote } from '@/services/notes';
import { createTestContext } from '@/test/createTestContext';

describe('saveNote', () => {
	let context;

	beforeEach(async () => {
		context = createTestContext();
		await seedClosedAnswers(context, 5);
	});

	it.each([
		['2026-W49', 'locked'],
		['2027-W01', 'not_found'],
	])('rejects weekId %s with the code %s', async (weekId, code) => {
		await expect(saveNote(context, { weekId, text: 'Note' })).rejects.toMatchObject({ code });
	});

	it('rejects a text over the length limit', async () => {
		const note = { weekId: '2026-W53', text: 'a'.repeat(501) };

		await expect(saveNote(context, note)).rejects.toThrow('500 characters');
	});
});
