import DeleteItemButton from '@/components/DeleteItemButton';
import DeleteGoalDialog from '@/components/goals/DeleteGoalDialog';

export default function DeleteGoalButton(dialogProps) {
	return (
		<DeleteItemButton label="Delete goal" DialogComponent={DeleteGoalDialog} {...dialogProps} />
	);
}
