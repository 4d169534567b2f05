import { router } from 'expo-router';

import DeleteGoalButton from '@/components/goals/DeleteGoalButton';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { getGoalTitle } from '@/lib/goalFormats';
import { getPaywallRoute } from '@/lib/paywallRoute';

export default function ReadOnlyGoalSheet({ goal }) {
	const closeSheet = useCloseSheet();

	return (
		<Sheet title="Read-only goal" footer={<DeleteGoalButton goal={goal} onDeleted={closeSheet} />}>
			<EmptyState
				icon="lock-closed-outline"
				title={getGoalTitle(goal)}
				message="The free plan keeps your oldest goal active. With Plus, you can edit this one again."
				action={{ label: 'See plans', onPress: () => router.push(getPaywallRoute('goals')) }}
			/>
		</Sheet>
	);
}
