const { setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');
const { swipeLeft } = require('./swipeLeft');

const FREE = { path: '/goals', scenario: 'two-years' };
const PAID = { ...FREE, plan: 'yearly' };
const EMPTY = { path: '/goals', scenario: 'no-data' };

function pressButton(page, name) {
	return page.getByRole('button', { name }).tap();
}

async function enterGoal(page, subjectLabel) {
	await pressButton(page, 'Add a goal');
	await page.getByRole('radio', { name: subjectLabel, exact: true }).tap();
}

defineScreenshot('goals', PAID, async (page) => {
	await page.getByText('Walk more').waitFor();
	await page.getByText('The free plan has one goal').waitFor({ state: 'hidden' });
});

defineScreenshot('goals-read-only', { ...FREE, viewportHeight: 1250 }, async (page) => {
	await page.getByText('The free plan has one goal').waitFor();
});

defineScreenshot('goals-swiped', PAID, async (page) => {
	await swipeLeft(page, page.getByRole('button', { name: 'Walk more' }));
	await page.getByRole('button', { name: 'Delete' }).waitFor();
});

defineScreenshot('goals-delete-dialog', PAID, async (page) => {
	await pressButton(page, 'Walk more');
	await pressButton(page, 'Delete goal');
	await page.getByText('Delete this goal?').waitFor();
});

defineScreenshot('goals-unknown-long-title', EMPTY, async (page) => {
	await enterGoal(page, 'Workout time');
	await pressButton(page, 'Save');
	await page.getByText('Not known yet').waitFor();
	await page.getByText('Goal saved').waitFor({ state: 'detached' });
});

defineScreenshot('goals-empty', EMPTY, async (page) => {
	await page.getByText('No goals yet').waitFor();
});

defineScreenshot('goals-loading', { ...EMPTY, storage: 'slow' }, async (page) => {
	await page.getByLabel('Loading').waitFor();
});

defineScreenshot('goals-error', { ...EMPTY, storage: 'failing' }, async (page) => {
	await page.getByText('Your goals could not be loaded').waitFor();
});

defineScreenshot('goal-form-invalid', EMPTY, async (page) => {
	await pressButton(page, 'Add a goal');
	await pressButton(page, 'Save');
	await page.getByText('Choose what this goal is about.').waitFor();
});

defineScreenshot('goal-form-edit', PAID, async (page) => {
	await pressButton(page, 'Walk more');
	await page.getByText('Which direction?').waitFor();
});

defineScreenshot('goal-form-save-error', EMPTY, async (page) => {
	await enterGoal(page, 'Money');
	await setFakeMode(page, 'storage', 'failing_writes');
	await pressButton(page, 'Save');
	await page.getByText('The goal could not be saved').waitFor();
});

defineScreenshot('goal-form-read-only', FREE, async (page) => {
	await pressButton(page, 'Hold my sleep');
	await page.getByText('Read-only goal').waitFor();
});

defineScreenshot('goal-form-not-found', { ...EMPTY, path: '/goal-form?goalId=0' }, async (page) => {
	await page.getByText('This goal does not exist').waitFor();
});
