import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/error-state';
import { ScreenBody } from '@/components/ui/screen-body';
import { useDependencies } from '@/hooks/useDependencies';

/** Replaces the navigator after a rendering error. Its props are those of an `ErrorBoundary`. */
export default function RootErrorScreen({ error, retry }) {
	const { diagnostics } = useDependencies();
	const insets = useSafeAreaInsets();

	useEffect(() => {
		diagnostics.reportCrash(error);
	}, [diagnostics, error]);

	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			<ScreenBody>
				<ErrorState
					title="Something went wrong"
					message="Weekdiff could not show this screen. Everything you saved is still on your phone."
					onRetry={retry}
				/>
			</ScreenBody>
		</View>
	);
}
