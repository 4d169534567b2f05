import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function ScreenIntro({ title, message }) {
	return (
		<View className="mb-2 gap-2">
			<Text variant="summary" role="heading">
				{title}
			</Text>
			<Text className="text-muted-foreground">{message}</Text>
		</View>
	);
}
