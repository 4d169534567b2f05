import { seedGoals, seedOpenAnswers } from '@/dev/scenarios/seedData';
import { getGoals, removeGoal, saveGoal } from '@/services/goals';
import { createTestContext } from '@/test/createTestContext';

const STEPS_GOAL = { metric: 'steps', direction: 'up' };
const WORK_GOAL = { metric: 'work', direction: 'hold' };

async function createContextWithGoals(goals, options) {
	const context = createTestContext(options);
	await seedGoals(context, goals);
	return context;
}

describe('getGoals', () => {
	it('keeps only the oldest goal active on the free tier', async () => {
		const context = await createContextWithGoals([WORK_GOAL, STEPS_GOAL]);

		expect(await getGoals(context)).toMatchObject([
			{ metric: 'work', isReadOnly: false },
			{ metric: 'steps', isReadOnly: true },
		]);
	});

	it('ignores the open week', async () => {
		const context = await createContextWithGoals([WORK_GOAL]);
		await seedOpenAnswers(context, { work: 4 });

		const [{ progress }] = await getGoals(context);

		expect(progress.after.values).toEqual([null, null, null, null]);
	});
});

describe('saveGoal', () => {
	it('rejects a second goal on the free tier', async () => {
		const context = await createContextWithGoals([STEPS_GOAL]);

		await expect(saveGoal(context, WORK_GOAL)).rejects.toMatchObject({ code: 'locked' });
	});

	it('rejects an edit of a read-only goal', async () => {
		const context = await createContextWithGoals([STEPS_GOAL, WORK_GOAL]);
		const [, { id }] = await getGoals(context);

		const result = saveGoal(context, { ...WORK_GOAL, id, direction: 'up' });

		await expect(result).rejects.toMatchObject({ code: 'locked' });
	});

	it('keeps the oldest goal active after an edit', async () => {
		const context = await createContextWithGoals([STEPS_GOAL, WORK_GOAL]);
		const [{ id }] = await getGoals(context);

		await saveGoal(context, { id, metric: 'money', direction: 'down' });

		const [goal] = await getGoals(context);
		expect(goal).toMatchObject({ id, metric: 'money', direction: 'down', isReadOnly: false });
	});

	it('rejects a second goal for one subject', async () => {
		const context = await createContextWithGoals([STEPS_GOAL], { isPaid: true });

		const result = saveGoal(context, { metric: 'steps', direction: 'down' });

		await expect(result).rejects.toMatchObject({ code: 'duplicate_subject' });
	});

	it('rejects an unknown id', async () => {
		const result = saveGoal(createTestContext(), { ...STEPS_GOAL, id: 'unknown' });

		await expect(result).rejects.toMatchObject({ code: 'not_found' });
	});

	it('saves one of two concurrent goals on the free tier', async () => {
		const context = createTestContext();

		await Promise.allSettled([saveGoal(context, STEPS_GOAL), saveGoal(context, WORK_GOAL)]);

		expect(await getGoals(context)).toMatchObject([STEPS_GOAL]);
	});
});

describe('removeGoal', () => {
	it('activates the next oldest goal on the free tier', async () => {
		const context = await createContextWithGoals([STEPS_GOAL, WORK_GOAL]);
		const [{ id }] = await getGoals(context);

		await removeGoal(context, id);

		expect(await getGoals(context)).toMatchObject([{ metric: 'work', isReadOnly: false }]);
	});
});
