export const APPEARANCES = ['system', 'light', 'dark'];

/** `reminderDay` is an ISO weekday: 1 is Monday and 7 is Sunday. */
export const DEFAULT_SETTINGS = {
	reminderDay: 7,
	reminderTime: '18:00',
	reminderNotify: true,
	reportNotify: true,
	appearance: 'system',
};
