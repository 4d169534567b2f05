import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { WindowOverlay } from '@/components/ui/window-overlay';
import { ANIMATION_DURATION_MS, FLOATING_SHADOW } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

const TOAST_TYPES = {
	success: { icon: 'checkmark-circle', durationMs: 3000 },
	error: { icon: 'alert-circle', durationMs: 6000 },
};

const SLIDE_ANIMATION = { type: 'timing', duration: ANIMATION_DURATION_MS };
const NO_ANIMATION = { type: 'timing', duration: 0 };

// Keeps the header buttons of a screen or sheet uncovered.
const HEADER_CLEARANCE = 68;

const listeners = new Set();

function publishToast(type, message) {
	listeners.forEach((listener) => listener({ type, message }));
}

export function showSuccessToast(message) {
	publishToast('success', message);
}

export function showErrorToast(message) {
	publishToast('error', message);
}

function renderToast({ type, text1, onPress }) {
	const { icon } = TOAST_TYPES[type];

	return (
		<Pressable
			accessible={false}
			onPress={onPress}
			// The library's pan responder cancels `onPress` once the touch moves by 2 points.
			onPressOut={onPress}
			className="mx-4 flex-row items-center gap-2 rounded-3xl bg-foreground px-3.5 py-3"
			style={FLOATING_SHADOW}
		>
			<Icon name={icon} size={22} color="background" />
			<Text variant="label" role="alert" className="shrink text-background">
				{text1}
			</Text>
			<Icon name="close" size={18} color="background" />
		</Pressable>
	);
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

export function ToastHost() {
	const insets = useSafeAreaInsets();
	const isMotionReduced = useIsMotionReduced();
	const [toast, setToast] = useState(null);

	useEffect(() => {
		const listener = (request) =>
			setToast((current) => ({ ...request, id: (current?.id ?? 0) + 1 }));
		listeners.add(listener);
		return () => listeners.delete(listener);
	}, []);

	useEffect(() => {
		if (!toast) {
			return undefined;
		}
		const { durationMs } = TOAST_TYPES[toast.type];
		Toast.show({
			type: toast.type,
			text1: toast.message,
			visibilityTime: durationMs,
			onPress: () => setToast(null),
		});
		AccessibilityInfo.announceForAccessibility(toast.message);
		// A hidden toast stays in the accessibility tree until it unmounts.
		const timeout = setTimeout(() => setToast(null), durationMs + ANIMATION_DURATION_MS);
		return () => clearTimeout(timeout);
	}, [toast]);

	if (!toast) {
		return null;
	}
	// The key mounts one overlay per toast, above any sheet opened since the previous toast.
	return (
		<WindowOverlay key={toast.id}>
			<Toast
				config={TOAST_RENDERERS}
				animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
				topOffset={insets.top + HEADER_CLEARANCE}
			/>
		</WindowOverlay>
	);
}
