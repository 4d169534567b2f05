import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export default function DetailCard({ title, caption, children }) {
	return (
		<Card className="gap-2.5">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="strong" role="heading" className="shrink">
					{title}
				</Text>
				{caption ? (
					<Text variant="caption" className="shrink">
						{caption}
					</Text>
				) : null}
			</View>
			{children}
		</Card>
	);
}
