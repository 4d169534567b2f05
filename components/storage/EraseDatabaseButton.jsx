import { useState } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';
import { useEraseUnopenedDatabaseMutation } from '@/store/storageApi';

export default function EraseDatabaseButton({ disabled, onErased }) {
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	const [eraseDatabase, { isLoading }] = useEraseUnopenedDatabaseMutation();

	async function handleConfirm() {
		const { error } = await eraseDatabase();
		setIsDialogOpen(false);
		if (error) {
			showErrorToast('Your history could not be erased. Restart your phone and try again.');
			return;
		}
		onErased();
	}

	return (
		<>
			<Button
				variant="destructive"
				label="Erase and start over"
				className="min-h-11 bg-transparent"
				disabled={disabled}
				onPress={() => setIsDialogOpen(true)}
			/>
			<AlertDialog
				isDestructive
				isOpen={isDialogOpen}
				title="Erase your history?"
				message="Every version, answer, note, goal, moment and setting on this phone will be erased for good. If you have a backup file, you can restore it on the next screen."
				confirmLabel="Erase history"
				isConfirming={isLoading}
				onConfirm={handleConfirm}
				onCancel={() => setIsDialogOpen(false)}
			/>
		</>
	);
}
