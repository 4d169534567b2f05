import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';

export default function MomentDateLabel({ moment: { date, versionNumber } }) {
	const { formatDate } = useDateFormats();

	return (
		<View className="shrink flex-row items-center gap-1.5">
			<Icon name="flag" size={15} color="mutedForeground" />
			<Text variant="secondary" className="shrink">
				{formatDate(date)}
				{versionNumber !== null && ` · v${versionNumber}`}
			</Text>
		</View>
	);
}
