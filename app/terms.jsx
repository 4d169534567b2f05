import LegalScreen from '@/components/LegalScreen';
import { FREE_VERSION_COUNT, GRACE_PERIOD_DAY_COUNT } from '@/lib/entitlement';

const INTRO = {
	title: 'The terms, in plain words.',
	message: 'They cover using Weekdiff and subscribing to Plus.',
};

const TOPICS = [
	{
		icon: 'medkit-outline',
		title: 'Not medical advice',
		paragraphs: [
			'Reports describe what your devices recorded and what you answered, which can be incomplete or wrong. They do not diagnose, treat or advise. Ask a health professional about anything that concerns you.',
		],
	},
	{
		icon: 'star-outline',
		title: 'Free and Plus',
		paragraphs: [
			`The weekly report, your latest ${FREE_VERSION_COUNT} versions, one goal, moments, basic share cards, backup and export are free. Plus adds your full history, Compare, Patterns, unlimited goals and all share templates.`,
		],
	},
	{
		icon: 'card-outline',
		title: 'Payment and renewal',
		paragraphs: [
			'Plus is a monthly or yearly subscription, charged to your store account at the price shown before you confirm. It renews for the same period until you cancel.',
		],
	},
	{
		icon: 'close-circle-outline',
		title: 'Cancelling and refunds',
		paragraphs: [
			'Cancel in your store account at least 24 hours before the renewal date. Plus lasts until the end of the period you paid for. Deleting the app or its data does not cancel it. The store handles refunds under its own rules.',
		],
	},
	{
		icon: 'time-outline',
		title: 'When Plus ends',
		paragraphs: [
			`Nothing is deleted. Earlier versions lock, your oldest goal stays active and other goals become read-only. If the store cannot be reached to confirm a renewal, Plus stays on for ${GRACE_PERIOD_DAY_COUNT} more days.`,
		],
	},
	{
		icon: 'phone-portrait-outline',
		title: 'Your data is yours',
		paragraphs: [
			'Your history is stored only on this phone. If the phone is lost or the app is deleted, only a backup file that you saved can bring it back.',
		],
	},
	{
		icon: 'document-text-outline',
		title: 'Your rights',
		paragraphs: [
			'Weekdiff is provided as it is, and may have errors. The terms of your app store also apply. Nothing here limits the rights that the law gives you as a consumer.',
		],
	},
];

export default function TermsScreen() {
	return <LegalScreen title="Terms" intro={INTRO} topics={TOPICS} />;
}
