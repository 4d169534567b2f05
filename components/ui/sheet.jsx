import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { HeaderButton } from '@/components/ui/header-button';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';
import { useCloseSheet } from '@/hooks/useCloseSheet';

export function SheetCloseButton() {
	const closeSheet = useCloseSheet();
	return <HeaderButton icon="close" label="Close" onPress={closeSheet} />;
}

function SheetHeader({ title, action }) {
	return (
		<View className="min-h-14 flex-row items-center px-1.5">
			<View className="min-w-20 flex-1 items-start">
				<SheetCloseButton />
			</View>
			{title ? (
				<Text
					variant="header"
					role="heading"
					maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					className="shrink text-center"
				>
					{title}
				</Text>
			) : null}
			<View className="min-w-20 flex-1 items-end">{action && <HeaderButton {...action} />}</View>
		</View>
	);
}

/**
 * The frame of a route presented as a page sheet. `action` holds the props of a `HeaderButton`,
 * and `discardGuard` is the result of `useDiscardGuard`.
 */
export function Sheet({ title, action, discardGuard, ...bodyProps }) {
	const insets = useSafeAreaInsets();
	// An iOS page sheet starts below the status bar. An Android modal fills the window.
	const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;

	return (
		<View className="flex-1 bg-background" style={{ paddingTop }}>
			<SheetHeader title={title} action={action} />
			<ScreenBody {...bodyProps} />
			{discardGuard && (
				<AlertDialog
					isOpen={discardGuard.isPrompting}
					isDestructive
					title="Discard changes?"
					message="What you entered has not been saved."
					confirmLabel="Discard"
					cancelLabel="Keep editing"
					onConfirm={discardGuard.discardChanges}
					onCancel={discardGuard.cancelPrompt}
				/>
			)}
		</View>
	);
}
