import { parseISO } from 'date-fns/parseISO';

import { createFakeBilling } from '@/dev/fakes/billing';
import { createFakeClock } from '@/dev/fakes/clock';
import { createFakeFiles } from '@/dev/fakes/files';
import { createFakeHealthSource } from '@/dev/fakes/healthSource';
import { createFakeKeyValueStorage } from '@/dev/fakes/keyValueStorage';
import { createFakeNetwork } from '@/dev/fakes/network';
import { createFakeNotifications } from '@/dev/fakes/notifications';
import { createSqlJsSqlite } from '@/dev/sqlJsSqlite';
import { createFakeDiagnostics } from '@/test/fakeDiagnostics';

/** Friday of 2027-W01, local time. The latest closed week is 2026-W53 (Dec 28 – Jan 3). */
export const TEST_NOW = parseISO('2027-01-08T09:41:00');

/** Creates the dependencies of a fresh install whose health store holds `history`. */
export function createTestDependencies({ now = TEST_NOW, history } = {}) {
	const clock = createFakeClock(now);
	return {
		clock,
		sqlite: createSqlJsSqlite(),
		keyValueStorage: createFakeKeyValueStorage(),
		healthSource: createFakeHealthSource({ clock, history }),
		notifications: createFakeNotifications(),
		billing: createFakeBilling({ clock }),
		network: createFakeNetwork(),
		files: createFakeFiles(),
		viewCapture: { captureImage: async () => 'file:///capture.png' },
		haptics: { playLightImpact: async () => {} },
		diagnostics: createFakeDiagnostics(),
	};
}
