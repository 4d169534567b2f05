import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { AppError } from '@/lib/errors';

/** Each feature injects its endpoints. `History` covers weeks, samples, answers and reports. */
export const api = createApi({
	baseQuery: fakeBaseQuery(),
	tagTypes: [
		'History',
		'SourceStatus',
		'Notes',
		'Goals',
		'Moments',
		'Entitlement',
		'NotificationPermission',
	],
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
