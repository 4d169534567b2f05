import { router } from 'expo-router';

import StoreAccountSection from '@/components/billing/StoreAccountSection';
import SubscriptionSummary from '@/components/billing/SubscriptionSummary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FeatureList } from '@/components/ui/feature-list';
import { SectionHeading } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { PAID_FEATURES } from '@/constants/plans';
import { useIsPaid } from '@/hooks/useIsPaid';
import { FREE_VERSION_COUNT } from '@/lib/entitlement';
import { getPaywallRoute } from '@/lib/paywallRoute';

const FREE_FEATURES = [
	{ icon: 'newspaper-outline', label: 'A report every Monday' },
	{ icon: 'time-outline', label: `Your latest ${FREE_VERSION_COUNT} versions` },
	{ icon: 'flag-outline', label: 'One goal, and all your moments' },
	{ icon: 'image-outline', label: 'Basic share cards' },
	{ icon: 'download-outline', label: 'Backup and export' },
];

export default function SubscriptionScreen() {
	const isPaid = useIsPaid();

	return (
		<StackScreen title="Subscription">
			<SubscriptionSummary />
			{!isPaid && (
				<Button label="Upgrade to Plus" onPress={() => router.push(getPaywallRoute('history'))} />
			)}
			<StoreAccountSection />
			<SectionHeading title="Plus adds" />
			<Card>
				<FeatureList features={PAID_FEATURES} />
			</Card>
			<SectionHeading title="Free includes" />
			<Card>
				<FeatureList features={FREE_FEATURES} />
			</Card>
			<Button variant="text" label="Terms" onPress={() => router.push('/terms')} />
		</StackScreen>
	);
}
