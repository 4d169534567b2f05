import { useEffect, useState } from 'react';

/**
 * Returns a function that requests the next page of an infinite query. The request waits for a
 * pending refetch, during which RTK Query ignores `fetchNextPage`.
 */
export function useNextPageRequest({ data, hasNextPage, isFetching, isError, fetchNextPage }) {
	const [requestedPageCount, setRequestedPageCount] = useState(0);
	const pageCount = data?.pages.length ?? 0;
	const shouldFetch = requestedPageCount > pageCount && hasNextPage && !isFetching && !isError;

	useEffect(() => {
		if (shouldFetch) {
			fetchNextPage();
		}
	}, [shouldFetch, fetchNextPage]);

	return () => setRequestedPageCount(pageCount + 1);
}
