import { parseISO } from 'date-fns/parseISO';
import { screen } from 'expo-router/testing-library';

import { seedOpenAnswers } from '@/dev/scenarios/seedData';
import { advanceTime, enterForeground, enterForegroundAfterDays } from '@/test/appState';
import { ALL_AREA_CHOICES, saveChoices } from '@/test/checkInActions';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { suspendCalls } from '@/test/faultInjection';
import { getSection } from '@/test/getSection';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { listUsualWeeks } from '@/test/usualWeeks';

// On Friday of 2027-W01, versions 1 to 4 are closed and the health store has six more weeks.
const WEEKS = listUsualWeeks(10);
const LAST_WEEK_ID = '2027-W06';
const RECONNECT_TITLE = /^Reconnect health data/;
const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

let context;

beforeEach(async () => {
	context = await createOnboardedContext({ weeks: WEEKS, lastWeekId: LAST_WEEK_ID });
});

function listVersionLabels() {
	return screen.getAllByText(/^v\d+$/).map(({ children }) => children.join(''));
}

describe.each(['lapsed', 'empty'])('acceptance check 3: %s source', (mode) => {
	beforeEach(async () => {
		await renderApp(context);
		context.healthSource.setMode(mode);
		await enterForegroundAfterDays(context.clock, 3);
	});

	it('shows the reconnect banner', () => {
		expect(screen.getByText(RECONNECT_TITLE)).toBeOnTheScreen();
	});

	it('lists the metrics as missing, not as removed or decreased', async () => {
		await pressButton(/^Version 5,/);

		expect(getSection('Missing').getAllByText(/^(Sleep|Steps|Workouts)$/)).toHaveLength(3);
		expect(screen.queryByText(/^(Removed|Decreased)$/)).toBeNull();
	});

	it('detects a grant made in the phone’s settings', async () => {
		context.healthSource.setMode('available');

		await enterForeground();

		expect(screen.queryByText(RECONNECT_TITLE)).toBeNull();
	});
});

describe('connecting', () => {
	it('renumbers the versions of earlier check-ins and keeps their answers', async () => {
		context = await createOnboardedContext();
		context.healthSource.setHistory(createHealthHistory(WEEKS, LAST_WEEK_ID));
		await seedOpenAnswers(context, { work: 4 });
		context.clock.advanceDays(3);
		await renderApp(context, { url: '/permission' });

		await pressButton('Continue');

		expect(screen.getByText(/compared with v4$/)).toBeOnTheScreen();
		expect(screen.getByLabelText(/^Work, added\. Good/)).toBeOnTheScreen();
	});

	it('fills a lapse and regenerates its report', async () => {
		context.healthSource.setMode('lapsed');
		context.clock.advanceDays(10);
		await renderApp(context);

		await pressButton(RECONNECT_TITLE);
		await pressButton('Continue');

		expect(screen).toHavePathname('/report/2027-W02');
		expect(getSection('No notable change').getByText(/^6,000/)).toBeOnTheScreen();
	});
});

describe('launch and foreground', () => {
	it('closes an elapsed week on launch', async () => {
		context.clock.advanceDays(3);

		await renderApp(context);

		expect(listVersionLabels()[0]).toBe('v5');
	});

	it('leaves no gap after five weeks in the background', async () => {
		context.billing.setPlan('yearly');
		await renderApp(context);

		await enterForegroundAfterDays(context.clock, 35);

		expect(listVersionLabels()).toEqual(['v9', 'v8', 'v7', 'v6', 'v5', 'v4', 'v3', 'v2', 'v1']);
		expect(screen.queryByText('No data was recorded.')).toBeNull();
	});

	it('lists workouts as missing, not removed, when only they are revoked', async () => {
		await renderApp(context);
		context.healthSource.setRevokedMetrics(['workout_count']);
		await enterForegroundAfterDays(context.clock, 10);

		await pressButton(/^Version 6,/);

		expect(getSection('Missing').getByText('Workouts')).toBeOnTheScreen();
		expect(screen.queryByText('Removed')).toBeNull();
	});

	it('closes the week with the stored samples when the read fails', async () => {
		await renderApp(context);
		context.healthSource.setMode('failing');
		await enterForegroundAfterDays(context.clock, 3);

		await pressButton(/^Version 5,/);

		expect(getSection('No notable change').getByText(/^6,000/)).toBeOnTheScreen();
	});

	it('reopens no week when the clock moves back', async () => {
		context.clock.advanceDays(3);
		await renderApp(context);

		await enterForegroundAfterDays(context.clock, -3);

		expect(listVersionLabels()[0]).toBe('v5');
	});

	it('reports a failed database write', async () => {
		await renderApp(context);
		context.setStorageMode('failing_writes');

		await enterForegroundAfterDays(context.clock, 3);

		expect(screen.getByText(/^Your latest data could not be stored/)).toBeOnTheScreen();
	});
});

describe('Monday 00:00 with the app open', () => {
	beforeEach(async () => {
		context.clock.setNow(parseISO('2027-01-10T23:58'));
		await renderApp(context);
	});

	it('keeps the week open until midnight', async () => {
		await advanceTime(context.clock, MINUTE_MS);

		expect(listVersionLabels()[0]).toBe('v4');
	});

	it('closes the week', async () => {
		await advanceTime(context.clock, 2 * MINUTE_MS);

		expect(listVersionLabels()[0]).toBe('v5');
	});

	it('closes the following week too', async () => {
		await advanceTime(context.clock, 2 * MINUTE_MS);

		await advanceTime(context.clock, WEEK_MS);

		expect(listVersionLabels()[0]).toBe('v6');
	});
});

describe('a health read that has not finished', () => {
	beforeEach(async () => {
		suspendCalls(context.healthSource, 'readSamples');
		await renderApp(context);
		// Dismissing the setup offer reveals the check-in banner.
		await pressButton('Not now');
	});

	it('does not delay the stored versions', () => {
		expect(listVersionLabels()).toEqual(['v4', 'v3', 'v2', 'v1']);
	});

	it('does not delay a report', async () => {
		await pressButton(/^Version 4,/);

		expect(getSection('No notable change').getByText('Steps')).toBeOnTheScreen();
	});

	it('does not delay the result of a check-in', async () => {
		await pressButton(/^How is this week going/);

		await saveChoices(ALL_AREA_CHOICES);

		expect(screen.getByText(/^Edit this week’s check-in/)).toBeOnTheScreen();
	});

	it('does not keep the check-in on a week that has ended', async () => {
		await enterForegroundAfterDays(context.clock, 3);

		await pressButton(/^How is this week going/);

		expect(screen.getByRole('heading', { name: 'Jan 11 – 17' })).toBeOnTheScreen();
	});
});
