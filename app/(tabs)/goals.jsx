import { router } from 'expo-router';
import { useState } from 'react';

import DeleteGoalDialog from '@/components/goals/DeleteGoalDialog';
import GoalSummary from '@/components/goals/GoalSummary';
import SwipeCardList from '@/components/SwipeCardList';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { TabListScreen } from '@/components/ui/tab-screen';
import { SUBJECT_IDS } from '@/constants/subjects';
import { getPaywallRoute } from '@/lib/paywallRoute';
import { useGetGoalsQuery } from '@/store/goalsApi';

const ADD_ACTION = { label: 'Add a goal', onPress: () => router.push('/goal-form') };

function editGoal({ id }) {
	router.push({ pathname: '/goal-form', params: { goalId: id } });
}

function GoalLimitBanner() {
	return (
		<Banner
			icon="lock-closed"
			title="The free plan has one goal"
			message="Your oldest goal stays active, and the others are read-only."
			onPress={() => router.push(getPaywallRoute('goals'))}
		/>
	);
}

function NoGoals() {
	return (
		<EmptyState
			icon="compass-outline"
			title="No goals yet"
			message="Pick a direction, such as sleeping more. Every Monday you see whether you are moving closer."
			action={ADD_ACTION}
		/>
	);
}

export default function GoalsScreen() {
	const query = useGetGoalsQuery();
	const [goalToDelete, setGoalToDelete] = useState(null);
	// Without rows, the list shows the loading, error or empty state.
	const goals = query.isSuccess ? query.data : [];
	const hasAddButton = goals.length > 0 && goals.length < SUBJECT_IDS.length;

	return (
		<>
			<TabListScreen
				title="Goals"
				subtitle="Directions, not targets."
				header={goals.some(({ isReadOnly }) => isReadOnly) && <GoalLimitBanner />}
				addAction={hasAddButton ? ADD_ACTION : undefined}
				ListComponent={SwipeCardList}
				items={goals}
				renderContent={(goal) => <GoalSummary goal={goal} />}
				onOpen={editGoal}
				onEdit={editGoal}
				onDelete={setGoalToDelete}
				ListEmptyComponent={
					<QueryState query={query} errorTitle="Your goals could not be loaded">
						{() => <NoGoals />}
					</QueryState>
				}
			/>
			{goalToDelete && (
				<DeleteGoalDialog goal={goalToDelete} onClose={() => setGoalToDelete(null)} />
			)}
		</>
	);
}
