import { ErrorState } from '@/components/ui/error-state';
import { SkeletonCards } from '@/components/ui/skeleton';

/**
 * Renders the result of an RTK Query hook: an error, `skeleton`, or `children(data)`.
 * `errorViews` maps an error code to the element that replaces the default error state.
 */
export function QueryState({
	query,
	skeleton = <SkeletonCards />,
	errorTitle,
	errorViews = {},
	children,
}) {
	const { data, error, isFetching, refetch } = query;

	if (error) {
		return (
			errorViews[error.code] ?? (
				<ErrorState title={errorTitle} onRetry={refetch} isRetrying={isFetching} />
			)
		);
	}
	return data === undefined ? skeleton : children(data);
}
