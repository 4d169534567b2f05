const { setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');

const LATEST = '/report/2026-W53';
const HEALTH = { scenario: 'twelve-weeks' };
const PAID_HEALTH = { ...HEALTH, plan: 'yearly' };
const ANSWERS = { scenario: 'check-ins-only' };
const FULL = { scenario: 'two-years', plan: 'yearly' };
const TALL = { viewportHeight: 1500 };

/** Each entry is a name, launch options and a text that only that state shows. */
const STATES = [
	['report', { ...FULL, ...TALL, path: LATEST }, 'Edit note'],
	['report-check-in-offer', { ...HEALTH, ...TALL, path: LATEST }, 'can still be answered'],
	['report-quiet', { ...HEALTH, path: '/report/2026-W52' }, 'No notable change'],
	['report-moment', { ...FULL, ...TALL, path: '/report/2026-W51' }, 'Moment on'],
	['report-removed', { ...HEALTH, path: '/report/2026-W50' }, 'Down to none'],
	['report-not-applicable', { ...FULL, ...TALL, path: '/report/2026-W43' }, 'Not applicable'],
	['report-no-data', { ...PAID_HEALTH, path: '/report/2026-W47' }, 'counted as zero'],
	['report-first', { ...PAID_HEALTH, path: '/report/2026-W42' }, 'your starting point'],
	['report-in-progress', { scenario: 'first-check-in', path: '/report/2027-W01' }, 'still open'],
	['report-locked', { ...HEALTH, path: '/report/2026-W43' }, 'This version is locked'],
	['report-unknown', { ...ANSWERS, path: '/report/2020-W01' }, 'does not exist'],
	['report-error', { ...ANSWERS, path: LATEST, storage: 'failing' }, 'This report could not'],
	['subject-steps', { ...HEALTH, path: `${LATEST}/steps` }, 'Day by day'],
	['subject-sleep', { ...HEALTH, path: `${LATEST}/sleep_minutes` }, 'Day by day'],
	['subject-workouts', { ...HEALTH, path: `${LATEST}/workout_minutes` }, 'Day by day'],
	['subject-missing', { ...PAID_HEALTH, path: '/report/2026-W47/steps' }, 'Why this is missing'],
	['subject-disconnected', { ...ANSWERS, path: `${LATEST}/steps` }, 'Why this is missing'],
	['subject-area', { ...ANSWERS, path: `${LATEST}/learning` }, 'Recent answers'],
	['subject-unknown', { ...ANSWERS, path: `${LATEST}/weight` }, 'not part of a report'],
	['note-empty', { ...ANSWERS, path: '/note/2026-W53' }, 'never affects'],
	['compare', { ...FULL, ...TALL, path: '/compare?from=2025-W14&to=2026-W53' }, 'weeks apart'],
	['compare-gap', { ...PAID_HEALTH, path: '/compare?from=2026-W45&to=2026-W47' }, 'weeks apart'],
	['compare-same', { ...PAID_HEALTH, path: '/compare?from=2026-W53' }, 'two different versions'],
	['compare-locked', { ...ANSWERS, path: '/compare' }, 'side by side'],
	['compare-too-few', { scenario: 'no-data', plan: 'yearly', path: '/compare' }, 'takes two'],
	['compare-unknown', { ...PAID_HEALTH, path: '/compare?from=2020-W01' }, 'does not exist'],
];

for (const [name, options, text] of STATES) {
	defineScreenshot(name, options, (page) =>
		page.getByText(text).filter({ visible: true }).first().waitFor(),
	);
}

defineScreenshot('report-loading', { ...ANSWERS, path: LATEST, storage: 'slow' }, (page) =>
	page.getByLabel('Loading').filter({ visible: true }).first().waitFor(),
);

defineScreenshot('note-too-long', { ...ANSWERS, path: '/note/2026-W53' }, async (page) => {
	await page.getByRole('textbox').fill('A long week with a great deal to remember. '.repeat(12));
	await page.getByRole('alert').waitFor();
});

defineScreenshot('note-save-error', { ...ANSWERS, path: '/note/2026-W53' }, async (page) => {
	await page.getByRole('textbox').fill('Walked to work every day.');
	await setFakeMode(page, 'storage', 'failing_writes');
	await page.getByRole('button', { name: 'Save' }).tap();
	await page.getByRole('alert').waitFor();
});

defineScreenshot('compare-picker', { ...FULL, path: '/compare?from=2026-W03' }, async (page) => {
	await page.getByLabel('Compare: version').tap();
	await page.getByRole('radio', { checked: true }).waitFor();
});

defineScreenshot('compare-picker-no-match', { ...PAID_HEALTH, path: '/compare' }, async (page) => {
	await page.getByLabel('Compare: version').tap();
	await page.getByLabel('Search versions').fill('1999');
	await page.getByText('No version matches').waitFor();
});
