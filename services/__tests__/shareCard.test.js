import { shareCard } from '@/services/shareCard';
import { connectHealthSource } from '@/services/sync/syncHealthData';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createTestContext } from '@/test/createTestContext';

const LATEST_WEEK_ID = '2026-W53';
const LOCKED_WEEK_ID = '2026-W49';

async function createContext({ isPaid }) {
	const history = createHealthHistory(Array(5).fill({ steps: 6000 }));
	const context = createTestContext({ history, isPaid });
	await connectHealthSource(context);
	jest.spyOn(context.viewCapture, 'captureImage');
	return context;
}

describe('shareCard', () => {
	it.each(['dusk', 'paper'])('shares %s on the free tier', async (templateId) => {
		const context = await createContext({ isPaid: false });

		await shareCard(context, { weekId: LATEST_WEEK_ID, templateId });

		expect(context.files.getGeneratedFiles()).toMatchObject([
			{ fileName: `weekdiff-v5-${templateId}.png` },
		]);
	});

	it('shares an old version with a paid template on the paid tier', async () => {
		const context = await createContext({ isPaid: true });

		await shareCard(context, { weekId: LOCKED_WEEK_ID, templateId: 'story' });

		expect(context.files.getGeneratedFiles()).toMatchObject([
			{ fileName: 'weekdiff-v1-story.png' },
		]);
	});

	it.each([
		[LATEST_WEEK_ID, 'terminal', 'locked'],
		[LATEST_WEEK_ID, 'receipt', 'locked'],
		[LATEST_WEEK_ID, 'poster', 'locked'],
		[LATEST_WEEK_ID, 'story', 'locked'],
		[LOCKED_WEEK_ID, 'dusk', 'locked'],
		['2020-W01', 'dusk', 'not_found'],
		[LATEST_WEEK_ID, 'unknown', 'not_found'],
	])('rejects %s with %s as %s, without a capture', async (weekId, templateId, code) => {
		const context = await createContext({ isPaid: false });

		await expect(shareCard(context, { weekId, templateId })).rejects.toMatchObject({ code });
		expect(context.viewCapture.captureImage).not.toHaveBeenCalled();
	});
});
