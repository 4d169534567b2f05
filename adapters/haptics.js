import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function createHaptics() {
	return {
		playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
	};
}
