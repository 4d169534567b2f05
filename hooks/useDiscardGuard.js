import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';

/**
 * Defers the removal of a sheet (close button, swipe down, Android back) until the user confirms,
 * while `hasUnsavedChanges` is true. Pass the result to `Sheet` as `discardGuard`.
 *
 * After a successful save, call `closeWithoutPrompt()`.
 */
export function useDiscardGuard(hasUnsavedChanges) {
	const navigation = useNavigation();
	const closeScreen = useCloseScreen();
	const isPromptDisabledRef = useRef(false);
	const [deferredAction, setDeferredAction] = useState(null);

	usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
		if (isPromptDisabledRef.current) {
			navigation.dispatch(action);
		} else {
			setDeferredAction(action);
		}
	});

	function closeWithoutPrompt() {
		isPromptDisabledRef.current = true;
		closeScreen();
	}

	function cancelPrompt() {
		setDeferredAction(null);
	}

	function discardChanges() {
		setDeferredAction(null);
		navigation.dispatch(deferredAction);
	}

	return { isPrompting: deferredAction !== null, cancelPrompt, discardChanges, closeWithoutPrompt };
}
