import { createOnboardedContext } from '@/test/createOnboardedContext';
import { renderApp } from '@/test/renderApp';

export const MOMENT_TITLE = 'Started a new job';

// Ten closed weeks; the values change on Monday 2026-11-30, five weeks before the open week.
const WEEKS = [
	...Array(5).fill({ sleep: 430, steps: 6000, workouts: [40, 40, 40, 40], mindful: 10 }),
	...Array(5).fill({ sleep: 435, steps: 8000, workouts: [40, 40], mindful: 10 }),
];

/** With `weekOffset`, the database contains one moment on the Monday of that week. */
export async function renderMoments({ weekOffset, url = '/moments' } = {}) {
	const moments =
		weekOffset === undefined ? [] : [{ title: MOMENT_TITLE, weekOffset, dayIndex: 0 }];
	const context = await createOnboardedContext({ weeks: WEEKS, moments });
	await renderApp(context, { url });
	return context;
}
