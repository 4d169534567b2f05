import { seedHealthData } from '@/dev/scenarios/seedData';
import { getPatterns } from '@/services/patterns';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';

describe('getPatterns', () => {
	it('rejects on the free tier', async () => {
		await expect(getPatterns(createTestContext(), 'all')).rejects.toMatchObject({ code: 'locked' });
	});

	it('excludes the open week', async () => {
		const weeks = [...Array(12).fill({ steps: 6000 }), { steps: 20_000 }];
		const context = createTestContext({
			isPaid: true,
			history: createHealthHistory(weeks, '2027-W01'),
		});
		await seedHealthData(context, 12);

		const { patterns } = await getPatterns(context, 'all');

		expect(patterns[0].values).toEqual(Array(12).fill(6000));
	});
});
