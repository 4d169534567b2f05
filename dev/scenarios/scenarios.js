import { createRehydratedStore } from '@/dev/createRehydratedStore';
import {
	seedClosedAnswers,
	seedGoals,
	seedHealthData,
	seedMoments,
	seedNotes,
	seedOpenAnswers,
} from '@/dev/scenarios/seedData';
import { createServiceContext } from '@/services/serviceContext';
import { completeOnboarding, markCheckInSetupOffered } from '@/store/onboardingSlice';

/** Seeds health data, answers, goals, moments and notes for `weekCount` closed weeks. */
export async function seedFullHistory(context, weekCount) {
	await seedHealthData(context, weekCount);
	await seedClosedAnswers(context, weekCount);
	await seedOpenAnswers(context, { work: 4, family: 5 });
	await seedGoals(context, [
		{ metric: 'steps', direction: 'up' },
		{ metric: 'sleep_minutes', direction: 'hold' },
		{ metric: 'workout_count', direction: 'up' },
		{ metric: 'family', direction: 'up' },
	]);
	await seedMoments(context, [
		{ title: 'Moved across town', weekOffset: -71, dayIndex: 5 },
		{ title: 'Adopted a dog', weekOffset: -38, dayIndex: 6 },
		{ title: 'Started a new job', weekOffset: -9, dayIndex: 0 },
		{ title: 'Family came to stay', weekOffset: -3, dayIndex: 4 },
		{ title: 'Evening class begins', weekOffset: 3, dayIndex: 1 },
	]);
	await seedNotes(context, [
		{ text: 'Walked to work every day, and stayed up late with a good book.', weekOffset: -1 },
		{ text: 'First week in the new office.', weekOffset: -9 },
	]);
}

const SETUP_ACTIONS = [completeOnboarding(), markCheckInSetupOffered()];

/** `seedDatabase` receives a service context; `actions` set the persisted state. */
export const SCENARIOS = {
	'fresh-install': { label: 'Fresh install', actions: [] },
	'no-data': { label: 'Set up, no data', actions: SETUP_ACTIONS },
	'first-check-in': {
		label: 'First check-in',
		actions: SETUP_ACTIONS,
		seedDatabase: (context) =>
			seedOpenAnswers(context, { work: 4, family: 5, money: 3, learning: 2 }),
	},
	'check-ins-only': {
		label: 'Check-ins only',
		actions: SETUP_ACTIONS,
		seedDatabase: (context) => seedClosedAnswers(context, 8),
	},
	'twelve-weeks': {
		label: 'Twelve weeks',
		actions: [completeOnboarding()],
		seedDatabase: (context) => seedHealthData(context, 12),
	},
	'two-years': {
		label: 'Two years with answers',
		actions: SETUP_ACTIONS,
		seedDatabase: (context) => seedFullHistory(context, 104),
	},
};

async function replacePersistedState(dependencies, actions) {
	const { persistor: previousPersistor } = await createRehydratedStore(dependencies);
	await previousPersistor.purge();

	const { store, persistor } = await createRehydratedStore(dependencies);
	actions.forEach((action) => store.dispatch(action));
	await persistor.flush();
}

/** Replaces the database and the persisted state with a scenario. The app must be unmounted. */
export async function loadScenario(name, dependencies) {
	if (!Object.hasOwn(SCENARIOS, name)) {
		throw new Error(`Unknown scenario "${name}"; expected ${Object.keys(SCENARIOS).join(', ')}`);
	}
	const { seedDatabase, actions } = SCENARIOS[name];
	const context = createServiceContext(dependencies);
	await context.database.eraseContents();
	await seedDatabase?.(context);
	await replacePersistedState(dependencies, actions);
}
