import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryState } from '@/components/ui/query-state';

const ERROR_VIEWS = {
	not_found: (
		<NotFoundState
			icon="flag-outline"
			title="This moment does not exist"
			message="It may have been deleted."
			exitLabel="Go to Moments"
			exitHref="/moments"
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
