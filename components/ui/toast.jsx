import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { WindowOverlay } from '@/components/ui/window-overlay';
import { FLOATING_SHADOW } from '@/constants/theme';

const TOAST_TYPES = {
	success: { icon: 'checkmark-circle', color: 'tint', durationMs: 3000 },
	error: { icon: 'alert-circle', color: 'destructive', durationMs: 6000 },
};

const EXIT_DURATION_MS = 500;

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

function renderToast({ type, text1 }) {
	const { icon, color } = TOAST_TYPES[type];

	return (
		<View
			className="mx-4 flex-row items-center gap-2 rounded-3xl border border-border bg-card py-3 pl-3.5 pr-5"
			style={FLOATING_SHADOW}
		>
			<Icon name={icon} size={22} color={color} />
			<Text variant="label" role="alert" className="shrink">
				{text1}
			</Text>
		</View>
	);
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

export function ToastHost() {
	const insets = useSafeAreaInsets();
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
		Toast.show({ type: toast.type, text1: toast.message, visibilityTime: durationMs });
		AccessibilityInfo.announceForAccessibility(toast.message);
		// A hidden toast stays in the accessibility tree until it unmounts.
		const timeout = setTimeout(() => setToast(null), durationMs + EXIT_DURATION_MS);
		return () => clearTimeout(timeout);
	}, [toast]);

	if (!toast) {
		return null;
	}
	// The key mounts one overlay per toast, above any sheet opened since the previous toast.
	return (
		<WindowOverlay key={toast.id} isModal={false}>
			<Toast config={TOAST_RENDERERS} topOffset={insets.top + HEADER_CLEARANCE} />
		</WindowOverlay>
	);
}
