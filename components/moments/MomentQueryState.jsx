import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';

const ERROR_VIEWS = {
	not_found: (
		<EmptyState
			icon="flag-outline"
			title="This moment does not exist"
			message="It may have been deleted."
			action={{ label: 'Go to Moments', onPress: () => router.dismissTo('/moments') }}
		/>
	),
};

/** The `QueryState` of one moment. */
export default function MomentQueryState({ query, children }) {
	return (
		<QueryState query={query} errorTitle="This moment could not be loaded" errorViews={ERROR_VIEWS}>
			{children}
		</QueryState>
	);
}
