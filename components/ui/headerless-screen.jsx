import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody } from '@/components/ui/screen-body';

/** A `ScreenBody` that fills the window below the status bar. */
export function HeaderlessScreen(bodyProps) {
	const insets = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			<ScreenBody {...bodyProps} />
		</View>
	);
}
