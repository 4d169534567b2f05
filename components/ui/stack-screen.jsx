import { Stack } from 'expo-router';
import { View } from 'react-native';

import { HeaderButton } from '@/components/ui/header-button';
import { ScreenBody } from '@/components/ui/screen-body';

function HeaderActions({ actions }) {
	return (
		<View className="flex-row px-1">
			{actions.map((action) => (
				<HeaderButton key={action.label} {...action} />
			))}
		</View>
	);
}

/** A screen under the native header. Each of `actions` holds the props of a `HeaderButton`. */
export function StackScreen({ title, actions = [], ...bodyProps }) {
	const headerRight = actions.length > 0 ? () => <HeaderActions actions={actions} /> : undefined;

	return (
		<>
			<Stack.Screen options={{ title, headerRight }} />
			<ScreenBody {...bodyProps} />
		</>
	);
}
