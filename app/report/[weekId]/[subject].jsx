import { useLocalSearchParams } from 'expo-router';

import VersionQueryState from '@/components/report/VersionQueryState';
import ExplanationCard from '@/components/subjectDetail/ExplanationCard';
import MetricDetail from '@/components/subjectDetail/MetricDetail';
import RecentAnswersCard from '@/components/subjectDetail/RecentAnswersCard';
import SubjectHeading from '@/components/subjectDetail/SubjectHeading';
import { NotFoundState } from '@/components/ui/not-found-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { findBySubject } from '@/lib/findings/sections';
import { isArea } from '@/lib/history';
import { getSubjectLabel } from '@/lib/subjectFormats';
import { useGetReportQuery } from '@/store/reportsApi';

function formatTitle({ data: report, error }, subject) {
	const finding = report && findBySubject(report.findings, subject);
	if (error || !finding) return 'Details';
	return `${getSubjectLabel(subject, finding.sleepBasis)} in version ${report.versionNumber}`;
}

function SubjectContent({ report, subject }) {
	const finding = findBySubject(report.findings, subject);

	if (!finding) {
		return (
			<NotFoundState
				title="This is not part of a report"
				exitLabel="Open the report"
				exitHref={`/report/${report.weekId}`}
			/>
		);
	}
	if (!isArea(subject)) {
		return <MetricDetail finding={finding} report={report} />;
	}
	return (
		<>
			<SubjectHeading finding={finding} version={report} />
			<ExplanationCard finding={finding} report={report} />
			<RecentAnswersCard finding={finding} version={report} />
		</>
	);
}

export default function SubjectDetailScreen() {
	const { weekId, subject } = useLocalSearchParams();
	const query = useGetReportQuery(weekId);

	return (
		<StackScreen title={formatTitle(query, subject)}>
			<VersionQueryState query={query} errorTitle="These details could not be loaded">
				{(report) => <SubjectContent report={report} subject={subject} />}
			</VersionQueryState>
		</StackScreen>
	);
}
