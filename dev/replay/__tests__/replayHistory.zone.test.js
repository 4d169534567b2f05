import { replayHistory } from '@/dev/replay/replayHistory';
import { createHealthHistory } from '@/test/createHealthHistory';

describe('replayHistory', () => {
	it('closes every week of a history that is longer than the backfill', async () => {
		const versions = await replayHistory(createHealthHistory(Array(15).fill({ steps: 6000 })));
		expect(versions.at(-1)).toMatchObject({ weekId: '2026-W53', versionNumber: 15 });
	});

	it('returns no version for an empty history', async () => {
		expect(await replayHistory(createHealthHistory([]))).toEqual([]);
	});
});
