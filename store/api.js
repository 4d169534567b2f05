import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { AppError } from '@/lib/errors';

/** `History` covers weeks, samples, answers and reports. */
export const DATABASE_TAGS = ['History', 'SourceStatus', 'Notes', 'Goals', 'Moments'];

/** Each feature injects its endpoints. */
export const api = createApi({
	baseQuery: fakeBaseQuery(),
	tagTypes: [...DATABASE_TAGS, 'Entitlement', 'NotificationPermission'],
	endpoints: () => ({}),
});

/**
 * Creates the `queryFn` of an endpoint that calls `service(context, argument)`.
 *
 * The context is the store's service context plus the current `settings` and `entitlement`.
 * A rejection becomes `{ code, message, details }`; one that is not an `AppError` is reported.
 */
export function createServiceQuery(service) {
	return async (argument, { extra, getState }) => {
		const { settings, entitlement } = getState();
		try {
			const data = await service({ ...extra, settings, entitlement }, argument);
			return { data: data ?? null };
		} catch (error) {
			if (error instanceof AppError) {
				return { error: { code: error.code, message: error.message, details: error.details } };
			}
			extra.diagnostics.reportCrash(error);
			return { error: { code: 'unexpected', message: error.message } };
		}
	};
}

/** Creates an infinite query over `service(context, pageIndex)`, which gives `hasNextPage`. */
export function createPagedQuery(service) {
	return {
		infiniteQueryOptions: {
			initialPageParam: 0,
			getNextPageParam: (lastPage, pages) => (lastPage.hasNextPage ? pages.length : undefined),
		},
		queryFn: createServiceQuery((context, { pageParam }) => service(context, pageParam)),
	};
}

/**
 * Creates a thunk that calls a service and resolves to `{ data }` or `{ error }`. Work that can
 * outlast a screen is not a mutation: RTK Query defers every tag invalidation while one is pending.
 */
export function createServiceThunk(service, argument) {
	return (dispatch, getState, extra) => createServiceQuery(service)(argument, { extra, getState });
}
