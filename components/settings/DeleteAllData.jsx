import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { ListGroup, ListRow } from '@/components/ui/list';
import { showSuccessToast } from '@/components/ui/toast';
import { describeDeletionFailure } from '@/lib/deletionFailure';
import { useDeleteAllDataMutation } from '@/store/storageApi';

const CONFIRMATION_COPY = {
	title: 'Delete all data?',
	message:
		'Every version, answer, note, goal, moment and setting will be deleted from this phone. This cannot be undone. Your health app’s data and any subscription stay as they are.',
	confirmLabel: 'Delete everything',
};

export default function DeleteAllData() {
	const [dialogCopy, setDialogCopy] = useState(null);
	const [deleteAllData, { isLoading }] = useDeleteAllDataMutation();

	async function handleConfirm() {
		const { error } = await deleteAllData();
		if (error) {
			const { title, message } = describeDeletionFailure(error.details.remainingSteps);
			setDialogCopy({ title, message, confirmLabel: 'Try again', cancelLabel: 'Close' });
			AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
			return;
		}
		// The root layout replaces every route with Welcome, because onboarding has been reset.
		showSuccessToast('All data deleted');
	}

	return (
		<>
			<ListGroup>
				<ListRow
					isDestructive
					icon="trash-outline"
					label="Delete all data"
					onPress={() => setDialogCopy(CONFIRMATION_COPY)}
				/>
			</ListGroup>
			<AlertDialog
				{...dialogCopy}
				isDestructive
				isOpen={dialogCopy !== null}
				isConfirming={isLoading}
				onConfirm={handleConfirm}
				onCancel={() => setDialogCopy(null)}
			/>
		</>
	);
}
