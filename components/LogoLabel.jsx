import { View } from 'react-native';

import Logo from '@/components/Logo';
import { Text } from '@/components/ui/text';

export default function LogoLabel({ label }) {
	return (
		<View className="flex-row items-center gap-2">
			<Logo size={22} />
			<Text variant="strong" className="shrink text-tint">
				{label}
			</Text>
		</View>
	);
}
