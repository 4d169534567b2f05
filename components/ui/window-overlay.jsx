import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Renders `children` above the sheets that are open when it mounts. `isModal` confines the screen
 * reader to `children`, and makes the Android back button call `onRequestClose`.
 */
export function WindowOverlay({ isModal = false, onRequestClose, children }) {
	// iOS presents a sheet outside the root view.
	if (Platform.OS === 'ios') {
		return (
			<FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
				{children}
			</FullWindowOverlay>
		);
	}
	// Android ignores `aria-modal`, so only a separate window confines TalkBack.
	if (Platform.OS === 'android' && isModal) {
		return (
			<Modal transparent onRequestClose={onRequestClose}>
				{children}
			</Modal>
		);
	}
	return children;
}
