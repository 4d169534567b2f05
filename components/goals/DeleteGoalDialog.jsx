import DeleteItemDialog from '@/components/DeleteItemDialog';
import { getGoalTitle } from '@/lib/goalFormats';
import { useRemoveGoalMutation } from '@/store/goalsApi';

export default function DeleteGoalDialog({ goal, onClose, onDeleted }) {
	const mutation = useRemoveGoalMutation();

	return (
		<DeleteItemDialog
			mutation={mutation}
			itemId={goal.id}
			title="Delete this goal?"
			message={`“${getGoalTitle(goal)}” will be removed. Your weekly data stays as it is.`}
			successMessage="Goal deleted"
			errorMessage="The goal could not be deleted"
			onClose={onClose}
			onDeleted={onDeleted}
		/>
	);
}
