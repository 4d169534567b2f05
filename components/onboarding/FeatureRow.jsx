import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export default function FeatureRow({ icon, title, description }) {
	return (
		<View accessible className="flex-row gap-3.5">
			<Icon name={icon} size={24} color="tint" />
			<View className="flex-1">
				<Text variant="strong">{title}</Text>
				<Text variant="secondary">{description}</Text>
			</View>
		</View>
	);
}
