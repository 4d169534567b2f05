import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import DeleteGoalButton from '@/components/goals/DeleteGoalButton';
import DirectionField from '@/components/goals/DirectionField';
import SubjectField from '@/components/goals/SubjectField';
import { Sheet } from '@/components/ui/sheet';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePaywallContinuation } from '@/hooks/usePaywallContinuation';
import { goalSchema } from '@/schemas/goal';
import { useSaveGoalMutation } from '@/store/goalsApi';

/** Edits `goal`, or adds a goal when that is null. */
export default function GoalFormSheet({ title, goal, usedSubjects }) {
	const { control, formState, handleSubmit } = useForm({
		resolver: standardSchemaResolver(goalSchema),
		defaultValues: { metric: goal?.metric ?? null, direction: goal?.direction ?? 'up' },
	});
	const discardGuard = useDiscardGuard(formState.isDirty);
	const openPaywall = usePaywallContinuation('goals');
	const [saveGoal, { isLoading }] = useSaveGoalMutation();

	async function submitGoal(values) {
		const { error } = await saveGoal({ id: goal?.id, ...values });
		if (error?.code === 'locked') {
			openPaywall(() => submitGoal(values));
		} else if (error) {
			showErrorToast('The goal could not be saved. Your choices are still here.');
		} else {
			showSuccessToast('Goal saved');
			discardGuard.closeWithoutPrompt();
		}
	}

	const saveAction = {
		label: 'Save',
		isLoading: isLoading || formState.isSubmitting,
		onPress: handleSubmit(submitGoal),
	};
	return (
		<Sheet title={title} action={saveAction} discardGuard={discardGuard}>
			<SubjectField control={control} usedSubjects={usedSubjects} />
			<DirectionField control={control} />
			{goal && <DeleteGoalButton goal={goal} onDeleted={discardGuard.closeWithoutPrompt} />}
		</Sheet>
	);
}
