import { router, useLocalSearchParams } from 'expo-router';

import CheckInForm from '@/components/checkIn/CheckInForm';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonCards } from '@/components/ui/skeleton';
import { AREAS } from '@/constants/subjects';
import { usePinnedCheckIn } from '@/hooks/usePinnedCheckIn';

const OPEN_WEEK_ACTION = {
	label: 'Check in for this week',
	onPress: () => router.replace('/check-in'),
};

const UNAVAILABLE_VIEWS = {
	check_in_closed: (
		<EmptyState
			icon="lock-closed-outline"
			title="That week is locked"
			message="A check-in can be finished up to one week after it closes."
			action={OPEN_WEEK_ACTION}
		/>
	),
	not_found: (
		<EmptyState
			icon="calendar-outline"
			title="Week not found"
			message="It has not started yet, or the link is incomplete."
			action={OPEN_WEEK_ACTION}
		/>
	),
};

export default function CheckInScreen() {
	const { weekId } = useLocalSearchParams();
	const query = usePinnedCheckIn(weekId);

	// A failed refetch keeps `data`, so the form and its unsaved choices stay mounted.
	if (query.data && !UNAVAILABLE_VIEWS[query.error?.code]) {
		return <CheckInForm checkIn={query.data} />;
	}
	return (
		<Sheet title="Check-in">
			<QueryState
				query={query}
				skeleton={<SkeletonCards count={AREAS.length} />}
				errorTitle="The check-in could not be loaded"
				errorViews={UNAVAILABLE_VIEWS}
			/>
		</Sheet>
	);
}
