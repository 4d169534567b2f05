import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { FREE_VERSION_COUNT, GRACE_PERIOD_DAY_COUNT } from '@/lib/entitlement';

const CLAUSES = [
	{
		title: 'Not medical advice',
		text: 'Reports describe what your devices recorded and what you answered, which can be incomplete or wrong. They do not diagnose, treat or advise. Ask a health professional about anything that concerns you.',
	},
	{
		title: 'Free and Plus',
		text: `The weekly report, your latest ${FREE_VERSION_COUNT} versions, one goal, moments, basic share cards, backup and export are free. Plus adds your full history, Compare, Patterns, unlimited goals and all share templates.`,
	},
	{
		title: 'Payment and renewal',
		text: 'Plus is a monthly or yearly subscription, charged to your store account at the price shown before you confirm. It renews for the same period until you cancel.',
	},
	{
		title: 'Cancelling and refunds',
		text: 'Cancel in your store account at least 24 hours before the renewal date. Plus lasts until the end of the period you paid for. Deleting the app or its data does not cancel it. The store handles refunds under its own rules.',
	},
	{
		title: 'When Plus ends',
		text: `Nothing is deleted. Earlier versions lock, your oldest goal stays active and other goals become read-only. If the store cannot be reached to confirm a renewal, Plus stays on for ${GRACE_PERIOD_DAY_COUNT} more days.`,
	},
	{
		title: 'Your data is yours',
		text: 'Your history is stored only on this phone. If the phone is lost or the app is deleted, only a backup file that you saved can bring it back.',
	},
	{
		title: 'Your rights',
		text: 'Weekdiff is provided as it is, and may have errors. The terms of your app store also apply. Nothing here limits the rights that the law gives you as a consumer.',
	},
];

export default function TermsScreen() {
	return (
		<StackScreen title="Terms">
			<Text variant="summary" role="heading">
				The terms, in plain words.
			</Text>
			<Text className="mb-1.5 text-muted-foreground">
				They cover using Weekdiff and subscribing to Plus.
			</Text>
			<ListGroup>
				{CLAUSES.map(({ title, text }) => (
					<View key={title} className="gap-1 p-4">
						<Text variant="strong" role="heading">
							{title}
						</Text>
						<Text variant="secondary">{text}</Text>
					</View>
				))}
			</ListGroup>
		</StackScreen>
	);
}
