import * as Dialog from '@rn-primitives/alert-dialog';
import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { WindowOverlay } from '@/components/ui/window-overlay';
import { useTheme } from '@/hooks/useTheme';

// The root renders an empty view in place, which must not add a gap to its parent.
const ROOT_STYLE = { position: 'absolute' };
const CONTENT_STYLE = { width: '100%', maxWidth: 340, maxHeight: '100%' };

/** Stays open until the caller clears `isOpen`, so `onConfirm` can be asynchronous. */
export function AlertDialog({
	isOpen,
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	isDestructive = false,
	isConfirming = false,
	onConfirm,
	onCancel,
}) {
	const { variables } = useTheme();

	useEffect(() => {
		if (isOpen) {
			Keyboard.dismiss();
		}
	}, [isOpen]);

	function handleDismiss() {
		if (!isConfirming) {
			onCancel();
		}
	}

	if (!isOpen) {
		return null;
	}
	return (
		<Dialog.Root open onOpenChange={handleDismiss} style={ROOT_STYLE}>
			<Dialog.Portal>
				<WindowOverlay isModal onRequestClose={handleDismiss}>
					<View
						className="absolute inset-0 items-center justify-center bg-black/60 px-6 py-16"
						style={variables}
					>
						<Dialog.Content style={CONTENT_STYLE}>
							<ScrollView
								alwaysBounceVertical={false}
								className="grow-0 rounded-3xl border border-border bg-background"
								contentContainerClassName="gap-2 px-5 pb-3 pt-6"
							>
								<Dialog.Title asChild>
									<Text variant="title" role="heading" className="text-center">
										{title}
									</Text>
								</Dialog.Title>
								<Dialog.Description asChild>
									<Text variant="secondary" className="mb-3 text-center">
										{message}
									</Text>
								</Dialog.Description>
								<Button
									variant={isDestructive ? 'destructive' : 'primary'}
									label={confirmLabel}
									isLoading={isConfirming}
									onPress={() => onConfirm()}
								/>
								<Dialog.Cancel asChild disabled={isConfirming}>
									<Button variant="text" label={cancelLabel} />
								</Dialog.Cancel>
							</ScrollView>
						</Dialog.Content>
					</View>
				</WindowOverlay>
			</Dialog.Portal>
		</Dialog.Root>
	);
}
