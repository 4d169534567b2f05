import { useState } from 'react';

import DeleteGoalDialog from '@/components/goals/DeleteGoalDialog';
import { Button } from '@/components/ui/button';

export default function DeleteGoalButton({ goal, onDeleted }) {
	const [isConfirming, setIsConfirming] = useState(false);

	return (
		<>
			<Button
				variant="destructive"
				label="Delete goal"
				className="mt-2"
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<DeleteGoalDialog
					goal={goal}
					onClose={() => setIsConfirming(false)}
					onDeleted={onDeleted}
				/>
			)}
		</>
	);
}
