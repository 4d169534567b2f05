import { HEALTH_STORE_NAME } from '@/components/health/healthStoreName';
import LegalScreen from '@/components/LegalScreen';

const INTRO = {
	title: 'Your weeks stay on your phone.',
	message: 'There is no account and no advertising, and your data is never sold.',
};

const TOPICS = [
	{
		icon: 'heart-outline',
		title: 'What is read',
		paragraphs: [
			`With your permission, Weekdiff reads sleep, steps, workouts and mindful minutes from ${HEALTH_STORE_NAME} to build your reports. It never writes there, and you can turn access off at any time.`,
		],
	},
	{
		icon: 'phone-portrait-outline',
		title: 'What is stored',
		paragraphs: [
			'Daily health totals, your answers, notes, goals, moments, reports and settings are stored on this phone, and all analysis runs here.',
			'Your history is kept out of cloud backups. To move it to a new phone, back it up to a file in Settings.',
		],
	},
	{
		icon: 'paper-plane-outline',
		title: 'What is sent',
		paragraphs: [
			'After an error, Weekdiff may send an anonymous report with the type of error, where in the code it happened, and the app and system versions. It holds no health data, nothing you wrote and no identifier.',
			'Any subscription is handled by your app store, which receives none of your history.',
		],
	},
	{
		icon: 'share-outline',
		title: 'What you share',
		paragraphs: [
			'A share card, backup or spreadsheet leaves this phone only when you send it. These files contain your data and are not encrypted.',
		],
	},
	{
		icon: 'trash-outline',
		title: 'Deleting your data',
		paragraphs: [
			`Delete all data, in Settings, erases your history and settings from this phone. It leaves ${HEALTH_STORE_NAME}, your subscription and files you saved elsewhere as they are.`,
		],
	},
];

export default function PrivacyScreen() {
	return <LegalScreen title="Privacy" intro={INTRO} topics={TOPICS} />;
}
