import ChangelogBanners from '@/components/changelog/ChangelogBanners';
import EmptyChangelog from '@/components/changelog/EmptyChangelog';
import LockedVersionRow from '@/components/changelog/LockedVersionRow';
import VersionRow from '@/components/changelog/VersionRow';
import NextPageFooter from '@/components/NextPageFooter';
import { Banner } from '@/components/ui/banner';
import { QueryState } from '@/components/ui/query-state';
import { TabListScreen } from '@/components/ui/tab-screen';
import { useHealthRefresh } from '@/hooks/useHealthRefresh';
import { useNextPageRequest } from '@/hooks/useNextPageRequest';
import { CHANGELOG_PAGE_SIZE } from '@/lib/changelogRows';
import { useGetChangelogInfiniteQuery } from '@/store/changelogApi';

function renderVersion({ item: version, index }) {
	if (version.isLocked) {
		return <LockedVersionRow version={version} />;
	}
	return <VersionRow version={version} isLatest={index === 0} />;
}

export default function ChangelogScreen() {
	const query = useGetChangelogInfiniteQuery();
	const requestNextPage = useNextPageRequest(query);
	const { isRefreshing, refreshHealthData } = useHealthRefresh();
	const versions = query.data?.pages.flatMap((page) => page.rows);
	const isStale = versions?.length > 0 && query.isError && !query.isFetchNextPageError;

	return (
		<TabListScreen
			testID="changelog-list"
			title="Changelog"
			header={
				<>
					{isStale && (
						<Banner
							variant="error"
							title="This list may be out of date"
							message="Tap to try again."
							onPress={() => query.refetch()}
						/>
					)}
					<ChangelogBanners />
				</>
			}
			data={versions}
			keyExtractor={(version) => version.weekId}
			renderItem={renderVersion}
			initialNumToRender={CHANGELOG_PAGE_SIZE}
			onEndReached={requestNextPage}
			onRefresh={refreshHealthData}
			isRefreshing={isRefreshing}
			ListEmptyComponent={
				<QueryState query={query} errorTitle="Your changelog could not be loaded">
					{() => <EmptyChangelog />}
				</QueryState>
			}
			ListFooterComponent={<NextPageFooter query={query} pluralNoun="versions" />}
		/>
	);
}
