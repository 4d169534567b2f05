import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

export default function FeatureList({ features, textVariant = 'body', className }) {
	return (
		<View className={cn('gap-3.5', className)}>
			{features.map(({ icon, label }) => (
				<View key={label} className="flex-row items-center gap-3.5">
					<Icon name={icon} size={23} color="tint" />
					<Text variant={textVariant} className="shrink">
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}
