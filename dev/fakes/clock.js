import { addDays } from 'date-fns/addDays';

/** Creates a clock that is frozen at `initialTime` until it is set or advanced. */
export function createFakeClock(initialTime) {
	let now = initialTime;
	return {
		getNow: () => now,
		setNow(time) {
			now = time;
		},
		advanceDays(dayCount) {
			now = addDays(now, dayCount);
		},
	};
}
