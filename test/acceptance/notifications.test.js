import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { seedOpenAnswers } from '@/dev/scenarios/seedData';
import { connectHealthSource } from '@/services/sync/syncHealthData';
import { enterForeground, enterForegroundAfterDays } from '@/test/appState';
import { createBackupText } from '@/test/backupHelpers';
import { ALL_AREA_CHOICES, getChoice, pressChoices, saveChoices } from '@/test/checkInActions';
import { createHealthHistory } from '@/test/createHealthHistory';
import { createOnboardedContext } from '@/test/createOnboardedContext';
import { createTestContext } from '@/test/createTestContext';
import { suspendCalls, suspendNextCall } from '@/test/faultInjection';
import { goBack, pressButton } from '@/test/interactions';
import { flushUpdates, renderApp } from '@/test/renderApp';
import { confirmDeleteAll, restoreBackupFile } from '@/test/settingsActions';
import { USUAL_WEEK } from '@/test/usualWeeks';

let context;

beforeEach(async () => {
	context = await createOnboardedContext();
	context.healthSource.setHistory(createHealthHistory([USUAL_WEEK]));
	context.notifications.setPermission('granted');
});

function listScheduledIds() {
	return context.notifications.getSchedule().map(({ id }) => id);
}

async function tapNotification(target) {
	await act(async () => context.notifications.emitTap({ target, weekId: '2027-W01' }));
	await flushUpdates();
}

describe('the notification schedule', () => {
	it('is not replaced while the settings are unreadable', async () => {
		await context.keyValueStorage.setItem('persist:settings', '{"reminderDay":');
		const replaceSchedule = jest.spyOn(context.notifications, 'replaceSchedule');

		await renderApp(context);

		expect(replaceSchedule).not.toHaveBeenCalled();
	});

	it('contains twelve reminders and twelve reports after launch', async () => {
		await renderApp(context);

		expect(listScheduledIds()).toHaveLength(24);
	});

	it('is empty before onboarding', async () => {
		context = createTestContext();
		context.notifications.setPermission('granted');

		await renderApp(context);

		expect(listScheduledIds()).toEqual([]);
	});

	it('is extended on foreground', async () => {
		await renderApp(context);

		await enterForegroundAfterDays(context.clock, 7);

		expect(listScheduledIds().at(-1)).toBe('report-2027-W13');
	});

	it('skips the reminder of a fully answered week', async () => {
		await renderApp(context, { url: '/check-in' });

		await saveChoices(ALL_AREA_CHOICES);

		expect(listScheduledIds().slice(0, 2)).toEqual(['report-2027-W01', 'check-in-2027-W02']);
	});

	it('regains the reminder when an answer is removed', async () => {
		await seedOpenAnswers(context, { work: 4, family: 5, money: 3, learning: 'not_applicable' });
		await renderApp(context, { url: '/check-in' });

		await saveChoices(['Work: Good']);

		expect(listScheduledIds()[0]).toBe('check-in-2027-W01');
	});

	it('is filled after a grant made in the phone’s settings', async () => {
		context.notifications.setPermission('denied');
		await renderApp(context);

		context.notifications.setPermission('granted');
		await enterForeground();

		expect(listScheduledIds()).toHaveLength(24);
	});

	it('follows the settings of a restored backup', async () => {
		await seedOpenAnswers(context, { work: 4 });
		const settings = { ...context.settings, reminderNotify: false };
		const text = await createBackupText({ ...context, settings });
		await renderApp(context, { url: '/restore' });

		await restoreBackupFile(context, text);

		expect(listScheduledIds()).toEqual(Array(12).fill(expect.stringMatching(/^report-/)));
	});
});

describe('Delete all data', () => {
	beforeEach(() => renderApp(context, { url: '/settings' }));

	it('leaves nothing scheduled by an earlier reconciliation', async () => {
		const resumeReconciliation = suspendNextCall(context.notifications, 'replaceSchedule');
		await enterForeground();

		await confirmDeleteAll();
		resumeReconciliation();
		await flushUpdates();

		expect(listScheduledIds()).toEqual([]);
	});

	it('leaves nothing scheduled by a foreground during the deletion', async () => {
		const resumeDeletion = suspendNextCall(context.files, 'deleteGeneratedFiles');
		await confirmDeleteAll();

		await enterForeground();
		resumeDeletion();
		await flushUpdates();

		expect(listScheduledIds()).toEqual([]);
	});

	it('leaves nothing scheduled by a later foreground', async () => {
		await confirmDeleteAll();

		await enterForeground();

		expect(listScheduledIds()).toEqual([]);
	});

	it('allows a new schedule after a new setup', async () => {
		await confirmDeleteAll();

		await pressButton('Skip');
		await pressButton('Set reminder');

		expect(listScheduledIds()).toHaveLength(24);
	});
});

describe('a tap on a notification', () => {
	it('closes the week and opens its report', async () => {
		await connectHealthSource(context);
		await renderApp(context);
		context.clock.advanceDays(3);

		await tapNotification('report');

		expect(screen).toHavePathname('/report/2027-W01');
	});

	it('opens the report of a closed week without waiting for a health read', async () => {
		await connectHealthSource(context);
		suspendCalls(context.healthSource, 'readSamples');
		await renderApp(context);

		await tapNotification('report');

		expect(screen).toHavePathname('/report/2026-W53');
	});

	it('opens the Changelog when there is no version', async () => {
		await renderApp(context, { url: '/settings' });

		await tapNotification('report');

		expect(screen).toHavePathname('/');
	});

	it('opens the check-in', async () => {
		await renderApp(context);

		await tapNotification('check_in');

		expect(screen).toHavePathname('/check-in');
	});

	it('opens the late check-in from a reminder of the week before', async () => {
		context.clock.advanceDays(3);
		await renderApp(context);

		await tapNotification('check_in');

		expect(screen.getByRole('heading', { name: 'Jan 4 – 10' })).toBeOnTheScreen();
	});

	it('keeps the choices of an open check-in', async () => {
		await renderApp(context, { url: '/check-in' });
		await pressChoices(['Work: Good']);

		await tapNotification('check_in');

		expect(getChoice('Work: Good')).toBeChecked();
	});

	it('keeps the choices of a check-in beneath the report', async () => {
		await connectHealthSource(context);
		await renderApp(context, { url: '/check-in' });
		await pressChoices(['Work: Good']);
		await tapNotification('report');

		// iOS presents the report as a second sheet, which has no back button.
		await (Platform.OS === 'ios' ? pressButton('Close') : goBack());

		expect(getChoice('Work: Good')).toBeChecked();
	});

	it.each([
		['report', '/report/2027-W01'],
		['check_in', '/check-in'],
	])('opens %s from a cold start', async (target, pathname) => {
		await connectHealthSource(context);
		context.clock.advanceDays(3);
		context.notifications.emitTap({ target, weekId: '2027-W01' });

		await renderApp(context);

		expect(screen).toHavePathname(pathname);
	});
});
