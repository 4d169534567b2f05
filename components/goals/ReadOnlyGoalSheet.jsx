import LockedState from '@/components/billing/LockedState';
import DeleteGoalButton from '@/components/goals/DeleteGoalButton';
import { Sheet } from '@/components/ui/sheet';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { getGoalTitle } from '@/lib/goalFormats';

export default function ReadOnlyGoalSheet({ goal }) {
	const closeScreen = useCloseScreen();

	return (
		<Sheet title="Read-only goal" footer={<DeleteGoalButton goal={goal} onDeleted={closeScreen} />}>
			<LockedState
				feature="goals"
				title={getGoalTitle(goal)}
				message="The free plan keeps your oldest goal active. With Plus, you can edit this one again."
			/>
		</Sheet>
	);
}
