import { router } from 'expo-router';
import { useState } from 'react';

import DeleteMomentDialog from '@/components/moments/DeleteMomentDialog';
import MomentSummary from '@/components/moments/MomentSummary';
import NextPageFooter from '@/components/NextPageFooter';
import SwipeCardList from '@/components/SwipeCardList';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { TabListScreen } from '@/components/ui/tab-screen';
import { useNextPageRequest } from '@/hooks/useNextPageRequest';
import { useGetMomentsInfiniteQuery } from '@/store/momentsApi';

const ADD_ACTION = { label: 'Add a moment', onPress: () => router.push('/moment-form') };

function openMoment({ id }) {
	router.push(`/moment/${id}`);
}

function editMoment({ id }) {
	router.push({ pathname: '/moment-form', params: { momentId: id } });
}

function NoMoments() {
	return (
		<EmptyState
			icon="flag-outline"
			title="No moments yet"
			message="Mark a new job, a move or a trip to compare the 4 weeks on each side."
			action={ADD_ACTION}
		/>
	);
}

export default function MomentsScreen() {
	const query = useGetMomentsInfiniteQuery();
	const requestNextPage = useNextPageRequest(query);
	const [momentToDelete, setMomentToDelete] = useState(null);
	// Without rows, the list shows the loading, error or empty state.
	const hasRows = query.isSuccess || query.isFetchNextPageError;
	const moments = hasRows ? query.data.pages.flatMap((page) => page.rows) : [];

	return (
		<>
			<TabListScreen
				title="Moments"
				subtitle="Life events, before and after."
				addAction={moments.length > 0 ? ADD_ACTION : undefined}
				ListComponent={SwipeCardList}
				items={moments}
				renderContent={(moment) => <MomentSummary moment={moment} />}
				onOpen={openMoment}
				onEdit={editMoment}
				onDelete={setMomentToDelete}
				onEndReached={requestNextPage}
				ListFooterComponent={<NextPageFooter query={query} pluralNoun="moments" />}
				ListEmptyComponent={
					<QueryState query={query} errorTitle="Your moments could not be loaded">
						{() => <NoMoments />}
					</QueryState>
				}
			/>
			{momentToDelete && (
				<DeleteMomentDialog moment={momentToDelete} onClose={() => setMomentToDelete(null)} />
			)}
		</>
	);
}
