const { pressPanelButton, setFakeMode } = require('../playwrightActions');
const { defineScreenshot } = require('./defineScreenshot');

const PAYWALL = { path: '/paywall?feature=history', scenario: 'twelve-weeks' };
const SUBSCRIPTION = { path: '/settings/subscription', scenario: 'no-data' };

function waitForText(text) {
	return (page) => page.getByText(text).waitFor();
}

function tapAndWait(buttonName, text) {
	return async (page) => {
		await page.getByRole('button', { name: buttonName }).tap();
		await page.getByText(text).waitFor();
	};
}

async function purchaseAndWaitForUnlock(page) {
	await page.getByRole('button', { name: 'Purchase' }).tap();
	await page.getByText(/^Your first version records/).waitFor({ state: 'attached' });
}

function advanceOfflineAndWait(weekCount, text) {
	return async (page) => {
		await page.getByText('Your subscription is active.').waitFor();
		await setFakeMode(page, 'billing', 'offline');
		for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
			await pressPanelButton(page, 'Advance one week');
		}
		await page.getByText(text).waitFor();
	};
}

for (const feature of ['history', 'compare', 'patterns', 'goals', 'templates']) {
	const path = `/paywall?feature=${feature}`;
	defineScreenshot(`paywall-${feature}`, { ...PAYWALL, path }, async (page) => {
		await page.getByText('$29.99 a year').waitFor();
		await page.getByText(/already on your phone|part of Plus|no limit/).waitFor();
	});
}

const PAYWALL_STATES = [
	['loading', 'slow', (page) => page.getByLabel('Loading prices').waitFor()],
	['offline', 'offline', waitForText("Can't reach the store")],
	['unavailable', 'unavailable', waitForText('The store is not available')],
	['purchasing', 'slow', tapAndWait('Purchase', 'Waiting for the store')],
	['refused', 'refusing', tapAndWait('Purchase', 'The store declined')],
	['cancelled', 'cancelled', tapAndWait('Purchase', 'Purchase cancelled')],
	['nothing-to-restore', 'approving', tapAndWait('Restore', 'No active subscription')],
	['success', 'approving', purchaseAndWaitForUnlock],
];

for (const [name, billing, prepareState] of PAYWALL_STATES) {
	defineScreenshot(`paywall-${name}`, { ...PAYWALL, billing }, prepareState);
}

const SUBSCRIPTION_STATES = [
	['free', { viewportHeight: 1100 }, waitForText('You are on the free plan.')],
	['active', { plan: 'yearly' }, waitForText('Your subscription is active.')],
	['offline', { billing: 'offline' }, tapAndWait('Restore purchases', "Can't reach the store")],
	['grace', { plan: 'monthly' }, advanceOfflineAndWait(5, 'Plus stays on until')],
	['unconfirmed', { plan: 'monthly' }, advanceOfflineAndWait(6, 'could not be confirmed')],
];

for (const [name, options, prepareState] of SUBSCRIPTION_STATES) {
	defineScreenshot(`subscription-${name}`, { ...SUBSCRIPTION, ...options }, prepareState);
}

defineScreenshot('terms', { path: '/terms', viewportHeight: 1250 }, waitForText('Your rights'));
