import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

const MIN_COLUMN_WIDTH = 76;

/** Equal columns under a rule, which wrap at large text sizes. `stats` is `{ label, value }[]`. */
export default function StatRow({ stats, className }) {
	const { fontScale } = useWindowDimensions();

	return (
		<View className={cn('flex-row flex-wrap gap-2 border-t border-border pt-2.5', className)}>
			{stats.map(({ label, value }) => (
				<View
					key={label}
					accessible
					aria-label={`${label}: ${value}`}
					className="shrink grow"
					style={{ flexBasis: MIN_COLUMN_WIDTH * fontScale }}
				>
					<Text variant="caption">{label}</Text>
					<Text variant="label">{value}</Text>
				</View>
			))}
		</View>
	);
}
