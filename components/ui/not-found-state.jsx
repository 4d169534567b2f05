import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';

/** The state of a route whose item does not exist. Its button, `exitLabel`, goes to `exitHref`. */
export function NotFoundState({
	icon = 'trail-sign-outline',
	title,
	message = 'The link may be incomplete or out of date.',
	exitLabel = 'Go to Changelog',
	exitHref = '/',
}) {
	const action = { label: exitLabel, onPress: () => router.dismissTo(exitHref) };
	return <EmptyState icon={icon} title={title} message={message} action={action} />;
}
