import { View } from 'react-native';

import { cn } from '@/lib/classNames';

// A recorded zero stays visible as a line on the axis.
const MIN_BAR_HEIGHT = 2;

/** A bar that is `maxHeight` high at `maxValue`. A null `value` draws a dashed outline. */
export default function Bar({ value, maxValue, maxHeight, color, className }) {
	if (value === null) {
		return (
			<View
				testID="missing-bar"
				className={cn('h-5 border border-dashed border-muted-foreground', className)}
			/>
		);
	}
	const scaledHeight = value === 0 ? 0 : (value / maxValue) * maxHeight;
	return (
		<View
			testID="bar"
			className={className}
			style={{ height: Math.max(scaledHeight, MIN_BAR_HEIGHT), backgroundColor: color }}
		/>
	);
}
