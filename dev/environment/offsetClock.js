import { addDays } from 'date-fns/addDays';

/** Creates a `clock` that runs at an offset from the system time. */
export function createOffsetClock(initialOffsetMs) {
	let offsetMs = initialOffsetMs;

	function getNow() {
		return new Date(Date.now() + offsetMs);
	}

	function setNow(date) {
		offsetMs = date.getTime() - Date.now();
	}

	return {
		getNow,
		setNow,
		advanceDays: (dayCount) => setNow(addDays(getNow(), dayCount)),
		getOffsetMs: () => offsetMs,
	};
}
