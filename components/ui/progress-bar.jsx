import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

/** `progress` is from 0 to 1. Reanimated skips the animation under Reduce Motion. */
export function ProgressBar({ label, progress }) {
	const percent = Math.round(progress * 100);
	const fillStyle = useAnimatedStyle(() => ({
		width: withTiming(`${percent}%`, { duration: ANIMATION_DURATION_MS }),
	}));

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="self-stretch overflow-hidden rounded-full bg-border"
		>
			<Animated.View style={fillStyle}>
				<View className="h-2 rounded-full bg-tint" />
			</Animated.View>
		</View>
	);
}
