import { createFakeNotifications } from '@/dev/fakes/notifications';

describe('createFakeNotifications', () => {
	it('keeps the answer to the first permission request', async () => {
		const notifications = createFakeNotifications();
		notifications.setPermissionAnswer('denied');
		await notifications.requestPermission();

		notifications.setPermissionAnswer('granted');

		expect(await notifications.requestPermission()).toBe('denied');
	});

	it('delivers an earlier tap to the first subscription only', () => {
		const notifications = createFakeNotifications();
		const listener = jest.fn();
		notifications.emitTap({ target: 'report', weekId: '2026-W53' });

		const unsubscribe = notifications.subscribeToTaps(listener);
		unsubscribe();
		notifications.subscribeToTaps(listener);

		expect(listener.mock.calls).toEqual([[{ target: 'report', weekId: '2026-W53' }]]);
	});
});
