import LockedState from '@/components/billing/LockedState';
import ReportSkeleton from '@/components/report/ReportSkeleton';
import UnknownVersionState from '@/components/report/UnknownVersionState';
import { QueryState } from '@/components/ui/query-state';
import { FREE_VERSION_COUNT } from '@/lib/entitlement';

const ERROR_VIEWS = {
	not_found: <UnknownVersionState />,
	locked: (
		<LockedState
			feature="history"
			title="This version is locked"
			message={`Your latest ${FREE_VERSION_COUNT} versions are free. Earlier ones stay on your phone, and open with Plus.`}
		/>
	),
};

/** `QueryState` for a query of one version, which can be locked or unknown. */
export default function VersionQueryState(queryStateProps) {
	return <QueryState skeleton={<ReportSkeleton />} errorViews={ERROR_VIEWS} {...queryStateProps} />;
}
