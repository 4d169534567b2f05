import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function Badge({ label, icon }) {
	return (
		<View className="min-h-[26px] shrink flex-row items-center gap-1 rounded-full bg-border px-2.5 py-1">
			{icon && <Icon name={icon} size={13} />}
			<Text variant="caption" className="shrink font-semibold text-foreground">
				{label}
			</Text>
		</View>
	);
}
