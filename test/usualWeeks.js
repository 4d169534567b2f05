/** A week of `createHealthHistory`. Repeated, it gives quiet reports. */
export const USUAL_WEEK = { steps: 6000, sleep: 420, workouts: [30, null, 45] };

export function listUsualWeeks(weekCount) {
	return Array(weekCount).fill(USUAL_WEEK);
}
