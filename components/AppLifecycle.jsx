import { useHealthSync } from '@/hooks/useHealthSync';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useWeekStartEffect } from '@/hooks/useWeekStartEffect';

/** Runs the work that no screen starts. It is mounted only after onboarding. */
export default function AppLifecycle() {
	const runSync = useHealthSync();

	useForegroundEffect(runSync);
	useWeekStartEffect(runSync);
	useEntitlementRefresh();
	useNotificationTaps();

	return null;
}
