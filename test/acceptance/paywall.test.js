import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from '@/test/appState';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { suspendCalls } from '@/test/faultInjection';
import { pressButton, pressElement, pressLink, selectOption } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const SLOW_RESPONSE_MS = 4000;
const OFFLINE_MESSAGE = "Can't reach the store, try again when online";
const NEXT_PATH = '/report/2026-W48';

let context;

async function renderPaywall({
	query = 'feature=history',
	weekCount = 8,
	mode = 'approving',
} = {}) {
	context = await createOnboardedContext({ weeks: Array(weekCount).fill({ steps: 6000 }) });
	context.billing.setMode(mode);
	jest.spyOn(context.billing, 'purchasePlan');
	await renderApp(context, { url: `/paywall?${query}` });
}

describe('Paywall offer', () => {
	it.each([
		[12, '8 earlier versions are already on your phone.'],
		[5, '1 earlier version is already on your phone.'],
		[4, 'Plus keeps every version open, back to your first.'],
	])('counts the locked versions of %d weeks', async (weekCount, expectedText) => {
		await renderPaywall({ weekCount });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it.each([
		['compare', /Compare is part of Plus/],
		['patterns', /Patterns are part of Plus/],
		['goals', /Free includes one goal/],
		['templates', /This template is part of Plus/],
		['unknown', /See every version of you/],
	])('introduces the feature %s', async (feature, expectedText) => {
		await renderPaywall({ query: `feature=${feature}` });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('preselects the yearly plan and states its renewal', async () => {
		await renderPaywall();

		expect(screen.getByRole('radio', { name: 'Yearly, $29.99 a year' })).toBeChecked();
		expect(screen.getByText(/Renews at \$29.99 every year until you cancel/)).toBeOnTheScreen();
	});

	it.each([
		['Terms', '/terms'],
		['Privacy', '/privacy'],
	])('links to %s', async (name, expectedPath) => {
		await renderPaywall();

		await pressLink(name);

		expect(screen).toHavePathname(expectedPath);
	});

	it('disables Purchase while prices load', async () => {
		await renderPaywall({ mode: 'slow' });

		expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
	});

	it.each([
		['offline', OFFLINE_MESSAGE],
		['unavailable', /The store is not available/],
	])('explains an %s store and keeps Restore', async (mode, expectedText) => {
		await renderPaywall({ mode });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
	});

	it('loads prices on a retry', async () => {
		await renderPaywall({ mode: 'offline' });
		context.billing.setMode('approving');

		await pressButton('Try again');

		expect(screen.getByRole('button', { name: 'Purchase' })).toBeEnabled();
	});
});

describe('Paywall purchase', () => {
	it('buys the selected plan', async () => {
		await renderPaywall();
		await selectOption('Monthly, $3.99 a month');

		await pressButton('Purchase');

		expect(context.billing.purchasePlan).toHaveBeenCalledWith('monthly');
	});

	it('buys once after a double tap', async () => {
		await renderPaywall();
		const purchaseButton = screen.getByRole('button', { name: 'Purchase' });

		fireEvent.press(purchaseButton);
		await pressElement(purchaseButton);

		expect(context.billing.purchasePlan).toHaveBeenCalledTimes(1);
	});

	it('stays busy when reopened during a purchase', async () => {
		await renderPaywall();
		suspendCalls(context.billing, 'purchasePlan');
		await pressButton('Purchase');
		await pressButton('Close');

		await pressButton(/^Version 3,/);

		expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
	});

	it('unlocks without navigating when the purchase ends after Close', async () => {
		await renderPaywall({ query: `next=${NEXT_PATH}` });
		context.billing.setMode('slow');
		await pressButton('Purchase');
		await pressButton('Close');

		await advanceTimers(SLOW_RESPONSE_MS);

		expect(screen).toHavePathname('/');
		expect(screen.getByLabelText(/^Version 3,/)).toHaveTextContent(/Nothing notable changed/);
		expect(screen.queryAllByLabelText(/Locked/).length).toBe(0);
	});

	it.each([
		[NEXT_PATH, NEXT_PATH],
		['', '/'],
		['https://host.invalid', '/'],
		['//host.invalid', '/'],
	])('continues from next=%p to %s', async (next, expectedPath) => {
		await renderPaywall({ query: `next=${encodeURIComponent(next)}` });

		await pressButton('Purchase');

		expect(screen).toHavePathname(expectedPath);
	});

	it.each([
		['refusing', /The store declined the purchase/],
		['cancelled', /Purchase cancelled/],
	])('stays open with a notice in %s mode', async (mode, expectedText) => {
		await renderPaywall({ mode });

		await pressButton('Purchase');

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Purchase' })).toBeEnabled();
	});

	it('does not call the store while offline', async () => {
		await renderPaywall();
		context.network.setOnline(false);

		await pressButton('Purchase');

		expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
		expect(context.billing.purchasePlan).not.toHaveBeenCalled();
	});
});

describe('Paywall restore', () => {
	it('says when there is nothing to restore', async () => {
		await renderPaywall();

		await pressButton('Restore');

		expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
	});

	it('shows the offline message without a network', async () => {
		await renderPaywall();
		context.network.setOnline(false);

		await pressButton('Restore');

		expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
	});

	it('restores a subscription although prices did not load', async () => {
		await renderPaywall({ mode: 'offline', query: `next=${NEXT_PATH}` });
		context.billing.setMode('approving');
		context.billing.setPlan('yearly');

		await pressButton('Restore');

		expect(screen).toHavePathname(NEXT_PATH);
	});
});

describe('a purchase that stays pending', () => {
	it('does not delay the updates of other screens', async () => {
		await renderPaywall();
		suspendCalls(context.billing, 'purchasePlan');
		await pressButton('Purchase');
		await pressButton('Close');

		await pressButton('Not now');
		await pressButton(/How is this week going/);
		await selectOption('Work: Good');
		await pressButton('Save');

		expect(screen.getByText(/1 of 4 answered/)).toBeOnTheScreen();
	});
});
