import { useEffect } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { HeaderlessScreen } from '@/components/ui/headerless-screen';
import { useDependencies } from '@/hooks/useDependencies';

/** Replaces the navigator after a rendering error. Its props are those of an `ErrorBoundary`. */
export default function RootErrorScreen({ error, retry }) {
	const { diagnostics } = useDependencies();

	useEffect(() => {
		diagnostics.reportCrash(error);
	}, [diagnostics, error]);

	return (
		<HeaderlessScreen>
			<ErrorState
				title="Something went wrong"
				message="Weekdiff could not show this screen. Everything you saved is still on your phone."
				onRetry={retry}
			/>
		</HeaderlessScreen>
	);
}
