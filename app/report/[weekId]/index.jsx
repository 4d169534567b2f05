import { router, useLocalSearchParams } from 'expo-router';

import CheckInOffer from '@/components/report/CheckInOffer';
import FindingSections from '@/components/report/FindingSections';
import ReportHeading from '@/components/report/ReportHeading';
import ReportMoments from '@/components/report/ReportMoments';
import ReportNote from '@/components/report/ReportNote';
import VersionQueryState from '@/components/report/VersionQueryState';
import { StackScreen } from '@/components/ui/stack-screen';
import { useIsPaid } from '@/hooks/useIsPaid';
import { createReportSections } from '@/lib/findings/reportSections';
import { getPaywallRoute } from '@/lib/paywallRoute';
import { useGetReportQuery } from '@/store/reportsApi';

/** The first version has no predecessor, so Compare pairs it with the latest version. */
function getComparePath({ weekId, comparedWeekId }) {
	return comparedWeekId
		? `/compare?from=${comparedWeekId}&to=${weekId}`
		: `/compare?from=${weekId}`;
}

function createHeaderActions(report, isPaid) {
	const comparePath = getComparePath(report);
	return [
		{
			label: 'Compare',
			icon: 'git-compare-outline',
			onPress: () => router.push(isPaid ? comparePath : getPaywallRoute('compare', comparePath)),
		},
		{
			label: 'Share',
			icon: 'share-outline',
			onPress: () => router.push(`/share/${report.weekId}`),
		},
	];
}

function ReportContent({ report }) {
	const { weekId, moments, answerableAreas, note } = report;

	return (
		<>
			<ReportHeading report={report} />
			{moments.length > 0 && <ReportMoments moments={moments} />}
			<FindingSections
				sections={createReportSections(report)}
				onSelectSubject={(subject) => router.push(`/report/${weekId}/${subject}`)}
			/>
			{answerableAreas.length > 0 && <CheckInOffer weekId={weekId} areas={answerableAreas} />}
			<ReportNote weekId={weekId} note={note} />
		</>
	);
}

export default function ReportScreen() {
	const { weekId } = useLocalSearchParams();
	const query = useGetReportQuery(weekId);
	const isPaid = useIsPaid();
	const visibleReport = query.error ? undefined : query.data;

	return (
		<StackScreen
			title={visibleReport ? `Version ${visibleReport.versionNumber}` : 'Report'}
			actions={visibleReport ? createHeaderActions(visibleReport, isPaid) : []}
		>
			<VersionQueryState query={query} errorTitle="This report could not be loaded">
				{(report) => <ReportContent report={report} />}
			</VersionQueryState>
		</StackScreen>
	);
}
