import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { getPaywallRoute } from '@/lib/paywallRoute';

/** Replaces paid content on the free tier. Its button opens the Paywall for `feature`. */
export default function LockedState({ feature, title, message }) {
	const action = { label: 'See plans', onPress: () => router.push(getPaywallRoute(feature)) };
	return <EmptyState icon="lock-closed-outline" title={title} message={message} action={action} />;
}
