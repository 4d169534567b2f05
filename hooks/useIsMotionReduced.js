import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns the Reduce Motion setting, for an animation that Reanimated does not run. */
export function useIsMotionReduced() {
	const [isMotionReduced, setIsMotionReduced] = useState(false);

	useEffect(() => {
		AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
			if (isEnabled) setIsMotionReduced(true);
		});
		const subscription = AccessibilityInfo.addEventListener(
			'reduceMotionChanged',
			setIsMotionReduced,
		);
		return () => subscription.remove();
	}, []);

	return isMotionReduced;
}
