import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';

const CHANGELOG_ACTION = { label: 'Go to Changelog', onPress: () => router.dismissTo('/') };

export default function UnknownVersionState({ action = CHANGELOG_ACTION }) {
	return (
		<EmptyState
			icon="layers-outline"
			title="This version does not exist"
			message="The link may be out of date, or the week may not have ended yet."
			action={action}
		/>
	);
}
