import { EmptyState } from '@/components/ui/empty-state';

export function ErrorState({
	title = 'This could not be loaded',
	message = 'Nothing was changed. Try again in a moment.',
	onRetry,
	isRetrying = false,
}) {
	return (
		<EmptyState
			isError
			icon="alert-circle-outline"
			title={title}
			message={message}
			action={{ label: 'Try again', onPress: () => onRetry(), isLoading: isRetrying }}
		/>
	);
}
