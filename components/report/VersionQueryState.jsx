import { router } from 'expo-router';

import ReportSkeleton from '@/components/report/ReportSkeleton';
import UnknownVersionState from '@/components/report/UnknownVersionState';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { FREE_VERSION_COUNT } from '@/lib/entitlement';
import { getPaywallRoute } from '@/lib/paywallRoute';

const ERROR_VIEWS = {
	not_found: <UnknownVersionState />,
	locked: (
		<EmptyState
			icon="lock-closed-outline"
			title="This version is locked"
			message={`Your latest ${FREE_VERSION_COUNT} versions are free. Earlier ones stay on your phone, and open with a subscription.`}
			action={{ label: 'See plans', onPress: () => router.push(getPaywallRoute('history')) }}
		/>
	),
};

/** `QueryState` for a query of one version, which can be locked or unknown. */
export default function VersionQueryState(queryStateProps) {
	return <QueryState skeleton={<ReportSkeleton />} errorViews={ERROR_VIEWS} {...queryStateProps} />;
}
