import { AlertDialog } from '@/components/ui/alert-dialog';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';

/**
 * Asks, then runs `mutation` (the result of an RTK Query mutation hook) with `itemId`.
 * `onClose` is called on every outcome, and `onDeleted` after a success.
 */
export default function DeleteItemDialog({
	mutation: [removeItem, { isLoading }],
	itemId,
	title,
	message,
	successMessage,
	errorMessage,
	onClose,
	onDeleted,
}) {
	async function confirmDeletion() {
		const { error } = await removeItem(itemId);
		onClose();
		if (error) {
			showErrorToast(errorMessage);
			return;
		}
		showSuccessToast(successMessage);
		onDeleted?.();
	}

	return (
		<AlertDialog
			isOpen
			isDestructive
			title={title}
			message={message}
			confirmLabel="Delete"
			isConfirming={isLoading}
			onConfirm={confirmDeletion}
			onCancel={onClose}
		/>
	);
}
