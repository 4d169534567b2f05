/**
 * Every subject, in display and tie-break order.
 *
 * `aggregation` is `mean` (per covered day), `total` (per week) or `answer` (an area).
 * `icon` is an Ionicons name, and `color` is a subject colour of the theme.
 */
export const SUBJECTS = {
	sleep_minutes: {
		label: 'Sleep',
		icon: 'moon',
		color: 'sleep',
		aggregation: 'mean',
		unit: 'minute',
		period: 'a night',
	},
	steps: {
		label: 'Steps',
		icon: 'footsteps',
		color: 'steps',
		aggregation: 'mean',
		unit: 'step',
		period: 'a day',
	},
	workout_count: {
		label: 'Workouts',
		icon: 'barbell',
		color: 'workouts',
		aggregation: 'total',
		unit: 'workout',
		period: 'a week',
	},
	workout_minutes: {
		label: 'Workout time',
		icon: 'barbell',
		color: 'workouts',
		aggregation: 'total',
		unit: 'minute',
		period: 'a week',
	},
	mindful_minutes: {
		label: 'Mindfulness',
		icon: 'leaf',
		color: 'mindfulness',
		aggregation: 'total',
		unit: 'minute',
		period: 'a week',
	},
	work: {
		label: 'Work',
		icon: 'briefcase',
		color: 'work',
		aggregation: 'answer',
		question: 'How was work this week?',
		answerLabels: ['Rough', 'Hard', 'Okay', 'Good', 'Great'],
	},
	family: {
		label: 'Family',
		icon: 'people',
		color: 'family',
		aggregation: 'answer',
		question: 'How close did you feel to family?',
		answerLabels: ['Distant', 'Apart', 'Okay', 'Close', 'Bonded'],
	},
	money: {
		label: 'Money',
		icon: 'wallet',
		color: 'money',
		aggregation: 'answer',
		question: 'How did money feel?',
		answerLabels: ['Tight', 'Tense', 'Okay', 'Calm', 'Easy'],
	},
	learning: {
		label: 'Learning',
		icon: 'book',
		color: 'learning',
		aggregation: 'answer',
		question: 'How much did you learn?',
		answerLabels: ['None', 'A little', 'Some', 'Plenty', 'A lot'],
	},
};

export const SUBJECT_IDS = Object.keys(SUBJECTS);
export const AREAS = SUBJECT_IDS.filter((subject) => SUBJECTS[subject].aggregation === 'answer');
export const METRICS = SUBJECT_IDS.filter((subject) => !AREAS.includes(subject));
