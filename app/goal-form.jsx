import { useLocalSearchParams } from 'expo-router';

import GoalFormSheet from '@/components/goals/GoalFormSheet';
import ReadOnlyGoalSheet from '@/components/goals/ReadOnlyGoalSheet';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { useGetGoalDraftQuery } from '@/store/goalsApi';

const ERROR_VIEWS = {
	not_found: (
		<NotFoundState
			icon="compass-outline"
			title="This goal does not exist"
			message="It may have been deleted."
			exitLabel="Go to Goals"
			exitHref="/goals"
		/>
	),
};

export default function GoalFormScreen() {
	const { goalId } = useLocalSearchParams();
	const query = useGetGoalDraftQuery(goalId);
	const title = goalId === undefined ? 'New goal' : 'Edit goal';

	// `data` outlasts a failed refetch, so an error never unmounts a form with input.
	if (!query.data) {
		return (
			<Sheet title={title}>
				<QueryState
					query={query}
					errorTitle="Your goals could not be loaded"
					errorViews={ERROR_VIEWS}
				/>
			</Sheet>
		);
	}
	const { goal, usedSubjects } = query.data;
	if (goal?.isReadOnly) return <ReadOnlyGoalSheet goal={goal} />;
	return <GoalFormSheet title={title} goal={goal} usedSubjects={usedSubjects} />;
}
