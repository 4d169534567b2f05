import { router } from 'expo-router';
import { memo } from 'react';

import BlurredLines from '@/components/changelog/BlurredLines';
import VersionCard from '@/components/changelog/VersionCard';
import { getPaywallRoute } from '@/lib/paywallRoute';

function LockedVersionRow({ version }) {
	return (
		<VersionCard
			version={version}
			spokenContent="Locked. Opens the subscription options."
			onPress={() => router.push(getPaywallRoute('history', `/report/${version.weekId}`))}
		>
			<BlurredLines seed={version.versionNumber} />
		</VersionCard>
	);
}

export default memo(LockedVersionRow);
