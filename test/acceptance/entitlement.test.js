import { screen } from 'expo-router/testing-library';

import { enterForeground } from '@/test/appState';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { pressButton } from '@/test/interactions';
import { flushUpdates, renderApp } from '@/test/renderApp';

const VERSION_3_PATH = '/report/2026-W48';
const VERSION_3_SUMMARY = /You walked 3,170 more steps/;
const VERSION_3_CONTENT = /3,170|9,170|Hiking trip/;
const LOCKED_TITLE = 'This version is locked';
// A monthly plan bought at the test time expires after 31 days.
const DAYS_UNTIL_GRACE_PERIOD_END = 31 + 7;

let context;

async function renderEightWeeks({ url, plan } = {}) {
	context = await createOnboardedContext({
		weeks: [6000, 6000, 9170, 6000, 6000, 6000, 6000, 6000].map((steps) => ({ steps })),
		notes: [{ text: 'Hiking trip', weekOffset: -6 }],
		plan,
	});
	await renderApp(context, { url });
}

async function advanceDaysOffline(dayCount) {
	context.network.setOnline(false);
	context.clock.advanceDays(dayCount);
	await enterForeground();
}

function listVersion3Content() {
	const options = { includeHiddenElements: true };
	return [
		...screen.queryAllByText(VERSION_3_CONTENT, options),
		...screen.queryAllByLabelText(VERSION_3_CONTENT, options),
	];
}

describe('acceptance check 6: free history limit', () => {
	it.each([3, 4])('opens the Paywall from version %d', async (versionNumber) => {
		await renderEightWeeks();

		await pressButton(new RegExp(`^Version ${versionNumber},`));

		expect(screen).toHavePathname('/paywall');
	});

	it.each([
		[5, '2026-W50'],
		[6, '2026-W51'],
		[7, '2026-W52'],
		[8, '2026-W53'],
	])('opens version %d', async (versionNumber, weekId) => {
		await renderEightWeeks();

		await pressButton(new RegExp(`^Version ${versionNumber},`));

		expect(screen).toHavePathname(`/report/${weekId}`);
		expect(screen.getByText('Nothing notable changed this week.')).toBeOnTheScreen();
	});

	it('continues to the tapped version after a purchase', async () => {
		await renderEightWeeks();
		await pressButton(/^Version 3,/);

		await pressButton('Purchase');

		expect(screen).toHavePathname(VERSION_3_PATH);
		expect(screen.getByText(VERSION_3_SUMMARY)).toBeOnTheScreen();
	});

	it('shows earlier versions in the Changelog on the paid tier', async () => {
		await renderEightWeeks({ plan: 'yearly' });

		expect(listVersion3Content().length).toBeGreaterThan(0);
	});

	it('keeps the text of a locked version out of the Changelog', async () => {
		await renderEightWeeks();

		expect(listVersion3Content().length).toBe(0);
	});
});

describe('deep links on the free tier', () => {
	it.each([
		VERSION_3_PATH,
		`${VERSION_3_PATH}/steps`,
		'/note/2026-W48',
		'/share/2026-W48',
		'/compare?from=2026-W47&to=2026-W48',
	])('offers the plans instead of the content of %s', async (url) => {
		await renderEightWeeks({ url });

		expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
		expect(listVersion3Content().length).toBe(0);
	});

	it('unlocks a linked report after a purchase', async () => {
		await renderEightWeeks({ url: VERSION_3_PATH });
		await pressButton('See plans');

		await pressButton('Purchase');

		expect(screen.getByText(VERSION_3_SUMMARY)).toBeOnTheScreen();
	});
});

describe('deep links to unknown ids', () => {
	it.each([
		'/report/1999-W01',
		'/report/unknown',
		'/moment/unknown',
		'/compare?from=unknown&to=2026-W53',
	])('explains %s', async (url) => {
		await renderEightWeeks({ url, plan: 'yearly' });

		expect(screen.getByText(/does not exist/)).toBeOnTheScreen();
	});
});

describe('acceptance check 12: offline restore', () => {
	beforeEach(async () => {
		await renderEightWeeks({ url: '/settings/subscription', plan: 'yearly' });
		// A restore that reached the store would now remove the entitlement.
		context.billing.setPlan(null);
		context.network.setOnline(false);
		await pressButton('Restore purchases');
	});

	it('shows the error', () => {
		expect(screen.getByText("Can't reach the store, try again when online")).toBeOnTheScreen();
	});

	it('keeps the subscription active', () => {
		expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
	});

	it('keeps the persisted entitlement', async () => {
		const storedText = await context.keyValueStorage.getItem('persist:entitlement');

		expect(JSON.parse(storedText)).toMatchObject({ isPaid: true, plan: 'yearly' });
	});
});

describe('entitlement cache', () => {
	it('persists across a relaunch while offline', async () => {
		await renderEightWeeks({ plan: 'monthly' });
		screen.unmount();
		context.network.setOnline(false);

		await renderApp(context, { url: VERSION_3_PATH });

		expect(screen.getByText(VERSION_3_SUMMARY)).toBeOnTheScreen();
	});

	it('stays valid while the store is unreachable', async () => {
		await renderEightWeeks({ url: VERSION_3_PATH, plan: 'monthly' });
		context.billing.setMode('offline');

		await enterForeground();

		expect(screen.getByText(VERSION_3_SUMMARY)).toBeOnTheScreen();
	});

	it('stays valid offline until the end of the grace period', async () => {
		await renderEightWeeks({ url: VERSION_3_PATH, plan: 'monthly' });

		await advanceDaysOffline(DAYS_UNTIL_GRACE_PERIOD_END);

		expect(screen.getByText(VERSION_3_SUMMARY)).toBeOnTheScreen();
	});

	it('locks an open report on the first foreground after the grace period', async () => {
		await renderEightWeeks({ url: VERSION_3_PATH, plan: 'monthly' });

		await advanceDaysOffline(DAYS_UNTIL_GRACE_PERIOD_END + 1);

		expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
	});

	it('locks an open report as soon as the store reports a downgrade', async () => {
		await renderEightWeeks({ url: VERSION_3_PATH, plan: 'yearly' });
		context.billing.setMode('expired');

		await enterForeground();

		expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
		expect(listVersion3Content().length).toBe(0);
	});

	it('ignores a slow refresh that started before a purchase', async () => {
		await renderEightWeeks({ url: '/settings/subscription' });
		let resolveRefresh;
		jest
			.spyOn(context.billing, 'getEntitlement')
			.mockImplementationOnce(() => new Promise((resolve) => (resolveRefresh = resolve)));
		await enterForeground();
		await pressButton('Upgrade to Plus');
		await pressButton('Purchase');

		resolveRefresh({ isPaid: false, plan: null, expiresAt: null });
		await flushUpdates();

		expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
	});
});

describe('subscription status', () => {
	it('shows the plan, the renewal date and the last check', async () => {
		await renderEightWeeks({ url: '/settings/subscription', plan: 'monthly' });

		expect(screen.getByText('Monthly')).toBeOnTheScreen();
		expect(screen.getByText('Feb 8, 2027')).toBeOnTheScreen();
		expect(screen.getByText(/Jan 8, 9:41/)).toBeOnTheScreen();
	});

	it('shows the end of the grace period after an unconfirmed renewal', async () => {
		await renderEightWeeks({ url: '/settings/subscription', plan: 'monthly' });

		await advanceDaysOffline(DAYS_UNTIL_GRACE_PERIOD_END - 1);

		expect(screen.getByText('Feb 15, 2027')).toBeOnTheScreen();
	});
});
