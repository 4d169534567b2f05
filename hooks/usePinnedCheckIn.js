import { useState } from 'react';

import { useDependencies } from '@/hooks/useDependencies';
import { getOpenWeekId } from '@/lib/weeks';
import { useGetCheckInQuery } from '@/store/checkInApi';

/**
 * Queries the check-in of `requestedWeekId` or, without one, of the week that is open on mount.
 * The query stays on that week after it closes.
 */
export function usePinnedCheckIn(requestedWeekId) {
	const { clock } = useDependencies();
	const [pinnedWeekId, setPinnedWeekId] = useState(requestedWeekId);
	const query = useGetCheckInQuery(pinnedWeekId);

	if (pinnedWeekId === undefined && query.data) {
		// The cached open week is stale between Monday 00:00 and the end of the next sync.
		setPinnedWeekId(getOpenWeekId(query.data.weekId, clock.getNow()));
	}
	return { ...query, data: query.data?.weekId === pinnedWeekId ? query.data : undefined };
}
