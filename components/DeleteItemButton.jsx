import { useState } from 'react';

import { Button } from '@/components/ui/button';

/** Mounts `DialogComponent` on a press, with `onClose` and the remaining props. */
export default function DeleteItemButton({ label, DialogComponent, ...dialogProps }) {
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	return (
		<>
			<Button
				variant="destructive"
				label={label}
				className="mt-2"
				onPress={() => setIsDialogOpen(true)}
			/>
			{isDialogOpen && <DialogComponent {...dialogProps} onClose={() => setIsDialogOpen(false)} />}
		</>
	);
}
