import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import LockedState from '@/components/billing/LockedState';
import VersionField from '@/components/compare/VersionField';
import FindingSections from '@/components/report/FindingSections';
import ReportSkeleton from '@/components/report/ReportSkeleton';
import UnknownVersionState from '@/components/report/UnknownVersionState';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { createComparisonSections } from '@/lib/comparison/comparisonSections';
import { formatComparisonSummary } from '@/lib/comparison/comparisonSummary';
import { formatCount } from '@/lib/textFormats';
import { useGetComparisonQuery } from '@/store/comparisonApi';

const ERROR_VIEWS = {
	locked: (
		<LockedState
			feature="compare"
			title="Compare any two versions"
			message="Plus lets you set any two weeks side by side, however far apart."
		/>
	),
	too_few_versions: (
		<EmptyState
			icon="git-compare-outline"
			title="Comparing takes two versions"
			message="You can compare once two weeks have ended. A new version arrives every Monday."
			action={{ label: 'Go to Changelog', onPress: () => router.dismissTo('/') }}
		/>
	),
	not_found: <UnknownVersionState exitLabel="Compare the latest two" exitHref="/compare" />,
};

function formatInterval({ olderVersion, newerVersion }) {
	const weeks = formatCount(newerVersion.versionNumber - olderVersion.versionNumber, 'week');
	return `From v${olderVersion.versionNumber} to v${newerVersion.versionNumber} · ${weeks} apart`;
}

function ComparisonResult({ comparison }) {
	if (comparison === null) {
		return (
			<EmptyState
				icon="git-compare-outline"
				title="Choose two different versions"
				message="Change either one above to see what differs."
			/>
		);
	}
	return (
		<>
			<View className="mt-1.5 gap-1.5">
				<Text variant="secondary">{formatInterval(comparison)}</Text>
				<Text variant="summary" role="heading">
					{formatComparisonSummary(comparison)}
				</Text>
			</View>
			<FindingSections sections={createComparisonSections(comparison)} />
		</>
	);
}

function CompareContent({ fromVersion, toVersion, comparison }) {
	// Both ids are set, because the default of an omitted one follows the other.
	const selectVersions = (selection) =>
		router.setParams({ from: fromVersion.weekId, to: toVersion.weekId, ...selection });

	return (
		<>
			<View className="flex-row flex-wrap gap-2.5">
				<VersionField
					label="Compare"
					version={fromVersion}
					onChange={(from) => selectVersions({ from })}
				/>
				<VersionField label="With" version={toVersion} onChange={(to) => selectVersions({ to })} />
			</View>
			<ComparisonResult comparison={comparison} />
		</>
	);
}

export default function CompareScreen() {
	const { from, to } = useLocalSearchParams();
	const query = useGetComparisonQuery({ fromWeekId: from, toWeekId: to });

	return (
		<StackScreen title="Compare">
			<QueryState
				query={query}
				skeleton={<ReportSkeleton />}
				errorTitle="This comparison could not be loaded"
				errorViews={ERROR_VIEWS}
			>
				{(data) => <CompareContent {...data} />}
			</QueryState>
		</StackScreen>
	);
}
