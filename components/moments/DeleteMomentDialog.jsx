import DeleteItemDialog from '@/components/DeleteItemDialog';
import { useRemoveMomentMutation } from '@/store/momentsApi';

export default function DeleteMomentDialog({ moment, onClose, onDeleted }) {
	const mutation = useRemoveMomentMutation();

	return (
		<DeleteItemDialog
			mutation={mutation}
			itemId={moment.id}
			title="Delete this moment?"
			message={`“${moment.title}” will be removed. Your weekly data stays as it is.`}
			successMessage="Moment deleted"
			errorMessage="The moment could not be deleted"
			onClose={onClose}
			onDeleted={onDeleted}
		/>
	);
}
