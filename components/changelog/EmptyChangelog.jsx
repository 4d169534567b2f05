import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { useGetHealthConnectionQuery } from '@/store/changelogApi';

const CHECK_IN_ACTION = { label: 'Start a check-in', onPress: () => router.push('/check-in') };
const CONNECT_ACTION = { label: 'Connect health data', onPress: () => router.push('/permission') };

export default function EmptyChangelog() {
	const { data: healthConnection } = useGetHealthConnectionQuery();

	return (
		<EmptyState
			icon="layers-outline"
			title="No versions yet"
			message="Your first version appears after health data or one check-in."
			action={healthConnection?.state === 'connected' ? CHECK_IN_ACTION : CONNECT_ACTION}
		/>
	);
}
