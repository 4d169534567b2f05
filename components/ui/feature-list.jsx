import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

function FeatureRow({ icon, label, detail, labelVariant }) {
	return (
		<View accessible className={cn('flex-row gap-3.5', !detail && 'items-center')}>
			<Icon name={icon} size={23} color="tint" />
			<View className="flex-1">
				<Text variant={labelVariant}>{label}</Text>
				{detail ? <Text variant="secondary">{detail}</Text> : null}
			</View>
		</View>
	);
}

/** `features` is an array of `{ icon, label, detail }`. `detail` is optional. */
export function FeatureList({ features, labelVariant = 'body', className }) {
	return (
		<View className={cn('gap-3.5', className)}>
			{features.map((feature) => (
				<FeatureRow key={feature.label} {...feature} labelVariant={labelVariant} />
			))}
		</View>
	);
}
