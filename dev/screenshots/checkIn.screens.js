const { setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');

const CHECK_IN = { path: '/check-in', scenario: 'no-data' };
const SETUP = { path: '/check-in-setup', scenario: 'fresh-install' };

async function selectChoices(page, names = ['Work: Good', 'Family: Bonded']) {
	for (const name of names) {
		await page.getByRole('radio', { name }).tap();
	}
}

defineScreenshot('check-in', CHECK_IN, selectChoices);

defineScreenshot('check-in-complete', { ...CHECK_IN, viewportHeight: 844 }, (page) =>
	selectChoices(page, [
		'Work: Not applicable',
		'Family: Distant',
		'Money: Calm',
		'Learning: A little',
	]),
);

// A browser has no font scale, so a narrow window selects the layout of large text.
defineScreenshot('check-in-stacked', CHECK_IN, async (page) => {
	await page.setViewportSize({ width: 240, height: 844 });
	await selectChoices(page);
});

defineScreenshot('check-in-discard', CHECK_IN, async (page) => {
	await selectChoices(page);
	await page.getByRole('button', { name: 'Close' }).tap();
	await page.getByText('Discard changes?').waitFor();
});

defineScreenshot('check-in-save-error', CHECK_IN, async (page) => {
	await selectChoices(page);
	await setFakeMode(page, 'storage', 'failing_writes');
	await page.getByRole('button', { name: 'Save' }).tap();
	await page.getByText('Your choices are still here').waitFor();
});

const TEXT_STATES = [
	{
		name: 'check-in-late',
		options: { path: '/check-in?weekId=2027-W01', scenario: 'two-years', advanceWeeks: 1 },
		text: 'This week has closed',
	},
	{
		name: 'check-in-too-old',
		options: { ...CHECK_IN, path: '/check-in?weekId=2026-W40' },
		text: 'That week is locked',
	},
	{
		name: 'check-in-unknown-week',
		options: { ...CHECK_IN, path: '/check-in?weekId=unknown' },
		text: 'Week not found',
	},
	{ name: 'check-in-loading', options: { ...CHECK_IN, storage: 'slow' }, text: 'Check-in' },
	{
		name: 'check-in-error',
		options: { ...CHECK_IN, storage: 'failing' },
		text: 'The check-in could not be loaded',
	},
	{ name: 'check-in-setup', options: SETUP, text: 'Four questions a week.' },
	{
		name: 'check-in-setup-blocked',
		options: { ...SETUP, notifications: 'denied', viewportHeight: 1100 },
		text: 'Notifications are blocked',
	},
];

for (const { name, options, text } of TEXT_STATES) {
	defineScreenshot(name, options, (page) => page.getByText(text, { exact: true }).waitFor());
}
