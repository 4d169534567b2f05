import { createHistoryIndex } from '@/dev/fakes/historyIndex';

const STATUS_BY_MODE = {
	available: 'available',
	denied: 'denied',
	lapsed: 'denied',
	empty: 'available',
	slow: 'available',
	failing: 'available',
	unavailable: 'unavailable',
	update_required: 'update_required',
};
const EMPTY_READ_MODES = ['denied', 'lapsed', 'empty'];
const REJECTED_READ_MODES = ['failing', 'unavailable', 'update_required'];

export const HEALTH_MODES = Object.keys(STATUS_BY_MODE);

/**
 * Creates a `HealthSource` over the samples of `history` that exist at `clock.getNow()`.
 *
 * `denied` refuses every request. `lapsed` is access revoked on Android, which `requestRead` grants
 * again. `empty` is a denial on iOS, which looks like an empty store. `slow` delays each read by
 * `slowReadMilliseconds`.
 */
export function createFakeHealthSource({ clock, history = {}, slowReadMilliseconds = 2000 }) {
	let mode = 'available';
	let historyIndex = createHistoryIndex(history);
	let revokedMetrics = [];

	return {
		async getStatus() {
			return STATUS_BY_MODE[mode];
		},

		async requestRead() {
			if (mode === 'lapsed') {
				mode = 'available';
			}
			return STATUS_BY_MODE[mode];
		},

		async readSamples(metric, from, to) {
			if (!(metric in historyIndex)) {
				throw new RangeError(`Unknown metric "${metric}".`);
			}
			if (REJECTED_READ_MODES.includes(mode)) {
				throw new Error(`The fake health source rejects reads in mode "${mode}".`);
			}
			if (EMPTY_READ_MODES.includes(mode) || revokedMetrics.includes(metric)) {
				return [];
			}
			if (mode === 'slow') {
				await new Promise((resolve) => setTimeout(resolve, slowReadMilliseconds));
			}
			return historyIndex[metric].findSamples(from, to, clock.getNow());
		},

		async openSettings() {},

		getMode() {
			return mode;
		},

		setMode(nextMode) {
			if (!HEALTH_MODES.includes(nextMode)) {
				throw new RangeError(`mode must be one of ${HEALTH_MODES.join(', ')}; got "${nextMode}".`);
			}
			mode = nextMode;
		},

		setHistory(nextHistory) {
			historyIndex = createHistoryIndex(nextHistory);
		},

		/** Both workout metrics read one type, so revoking either revokes both. */
		setRevokedMetrics(metrics) {
			const revokedIndexes = metrics.map((metric) => historyIndex[metric]);
			revokedMetrics = Object.keys(historyIndex).filter((metric) =>
				revokedIndexes.includes(historyIndex[metric]),
			);
		},
	};
}
