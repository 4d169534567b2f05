import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import DevPanel from '@/dev/panel/DevPanel';
import { PANEL_COLORS } from '@/dev/panel/panelColors';

export default function DevOverlay({ environment, onRelaunch }) {
	const [isOpen, setIsOpen] = useState(false);

	const content = isOpen ? (
		<DevPanel environment={environment} onRelaunch={onRelaunch} onClose={() => setIsOpen(false)} />
	) : (
		<Pressable
			role="button"
			aria-label="Developer panel"
			onPress={() => setIsOpen(true)}
			style={styles.handle}
		>
			<View style={styles.handleBar} />
		</Pressable>
	);

	// iOS presents page sheets above the root view, where they would cover the handle.
	if (Platform.OS === 'ios') {
		return (
			<FullWindowOverlay unstable_accessibilityContainerViewIsModal={isOpen}>
				{content}
			</FullWindowOverlay>
		);
	}
	return content;
}

const styles = StyleSheet.create({
	// The handle is narrower than the 16-point screen padding, so it covers no control.
	handle: {
		position: 'absolute',
		top: '42%',
		right: 0,
		width: 15,
		height: 72,
		alignItems: 'center',
		justifyContent: 'center',
	},
	handleBar: { width: 4, height: 40, borderRadius: 2, backgroundColor: PANEL_COLORS.handle },
});
