import { router } from 'expo-router';
import { useRef } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { getPaywallRoute } from '@/lib/paywallRoute';
import { useShareCardMutation } from '@/store/shareApi';

/** `shareImage` shares the view that holds `captureRef`, and ignores calls while one is pending. */
export function useCardSharing(weekId, templateId) {
	const [shareCard, { isLoading }] = useShareCardMutation();
	const captureRef = useRef(null);
	// `isLoading` changes a frame after the press, too late to stop a double tap.
	const isPendingRef = useRef(false);

	async function shareImage() {
		if (isPendingRef.current) return;
		isPendingRef.current = true;
		const { error } = await shareCard({ weekId, templateId, viewRef: captureRef });
		isPendingRef.current = false;

		// Closing the sheet unmounts the view and fails its capture, which counts as a cancel.
		if (!error || captureRef.current === null) return;
		if (error.code === 'locked') {
			router.push(getPaywallRoute(error.details.feature));
		} else {
			showErrorToast('The image could not be shared. Try again.');
		}
	}

	return { captureRef, shareImage, isSharing: isLoading };
}
