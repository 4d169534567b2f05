import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';

import { useCloseSheet } from '@/hooks/useCloseSheet';

/**
 * Defers the removal of a sheet (close button, swipe down, Android back) until the user confirms,
 * while `hasUnsavedChanges` is true. Pass the result to `Sheet` as `discardGuard`.
 *
 * After a successful save, call `closeWithoutPrompt()`, or `disablePrompt()` before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges) {
	const navigation = useNavigation();
	const closeSheet = useCloseSheet();
	const isPromptDisabledRef = useRef(false);
	const [deferredAction, setDeferredAction] = useState(null);

	usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
		if (isPromptDisabledRef.current) {
			navigation.dispatch(action);
		} else {
			setDeferredAction(action);
		}
	});

	const disablePrompt = useCallback(() => {
		isPromptDisabledRef.current = true;
	}, []);

	const closeWithoutPrompt = useCallback(() => {
		disablePrompt();
		closeSheet();
	}, [disablePrompt, closeSheet]);

	function cancelPrompt() {
		setDeferredAction(null);
	}

	function discardChanges() {
		setDeferredAction(null);
		navigation.dispatch(deferredAction);
	}

	return {
		isPrompting: deferredAction !== null,
		cancelPrompt,
		discardChanges,
		disablePrompt,
		closeWithoutPrompt,
	};
}
