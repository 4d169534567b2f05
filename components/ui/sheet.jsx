import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { HeaderButton } from '@/components/ui/header-button';
import { HeaderTitle } from '@/components/ui/header-title';
import { ScreenBody } from '@/components/ui/screen-body';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export function SheetCloseButton({ onClose }) {
	const closeScreen = useCloseScreen();
	return <HeaderButton icon="close" label="Close" onPress={onClose ?? closeScreen} />;
}

function SheetHeader({ title, action, onClose }) {
	return (
		<View className="min-h-14 flex-row items-center px-1.5">
			<View className="min-w-20 flex-1 items-start">
				<SheetCloseButton onClose={onClose} />
			</View>
			{title ? <HeaderTitle>{title}</HeaderTitle> : null}
			<View className="min-w-20 flex-1 items-end">{action && <HeaderButton {...action} />}</View>
		</View>
	);
}

/**
 * The frame of a page sheet. `action` holds the props of a `HeaderButton`, and `discardGuard` is
 * the result of `useDiscardGuard`. Without `onClose`, the close button removes the route.
 */
export function Sheet({ title, action, discardGuard, onClose, ...bodyProps }) {
	const insets = useSafeAreaInsets();
	// An iOS page sheet starts below the status bar. An Android modal fills the window.
	const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;

	return (
		<View className="flex-1 bg-background" style={{ paddingTop }}>
			<SheetHeader title={title} action={action} onClose={onClose} />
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
