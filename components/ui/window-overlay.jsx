import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Renders `children` above the sheets that are open when it mounts. iOS presents a sheet outside
 * the root view. `isModal` confines VoiceOver to `children`.
 */
export function WindowOverlay({ isModal, children }) {
	if (Platform.OS !== 'ios') {
		return children;
	}
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
			{children}
		</FullWindowOverlay>
	);
}
