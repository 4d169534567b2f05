export const NOTIFICATION_PERMISSIONS = ['not_asked', 'granted', 'denied'];

/**
 * Creates an in-memory `notifications` dependency.
 *
 * @param {object} [options]
 * @param {(permission: string) => void} [options.onPermissionAnswer] - Called when the simulated
 *   system prompt is answered.
 */
export function createFakeNotifications({ onPermissionAnswer } = {}) {
	const tapListeners = new Set();
	let permission = 'not_asked';
	let permissionAnswer = 'granted';
	let schedule = [];
	let pendingTap = null;

	return {
		async getPermission() {
			return permission;
		},
		async requestPermission() {
			// Like the system prompt, the request is answered only once.
			if (permission === 'not_asked') {
				permission = permissionAnswer;
				onPermissionAnswer?.(permission);
			}
			return permission;
		},
		async replaceSchedule(notifications) {
			schedule = [...notifications];
		},
		async cancelAll() {
			schedule = [];
		},
		subscribeToTaps(listener) {
			tapListeners.add(listener);
			if (pendingTap !== null) {
				const tap = pendingTap;
				pendingTap = null;
				listener(tap);
			}
			return () => {
				tapListeners.delete(listener);
			};
		},
		async openSettings() {},

		setPermission(nextPermission) {
			permission = nextPermission;
		},
		/** Sets the answer to the next prompt: `granted` (the default) or `denied`. */
		setPermissionAnswer(answer) {
			permissionAnswer = answer;
		},
		getSchedule() {
			return schedule;
		},
		/** Without a listener, the tap is delivered on the next subscription, as on a cold start. */
		emitTap(tap) {
			if (tapListeners.size === 0) {
				pendingTap = tap;
			}
			tapListeners.forEach((listener) => listener(tap));
		},
	};
}
