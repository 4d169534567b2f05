import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '@/lib/classNames';

const MIN_FOOTER_BOTTOM_PADDING = 16;
// The window height, divided by the font scale, below which a pinned footer would fill the screen.
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 400;

function Footer({ children }) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="gap-1 px-4 pt-3"
			style={{ paddingBottom: Math.max(insets.bottom, MIN_FOOTER_BOTTOM_PADDING) }}
		>
			{children}
		</View>
	);
}

/**
 * The part of a screen from its header to the bottom of the window: scrolling content and a pinned
 * `footer`, clear of the keyboard and the home indicator. At large text sizes, `footer` scrolls.
 */
export function ScreenBody({ footer, isScrollable = true, contentClassName, children }) {
	const insets = useSafeAreaInsets();
	const { height: windowHeight, fontScale } = useWindowDimensions();
	const [parentTop, setParentTop] = useState(0);
	const contentInset = { paddingBottom: footer ? 0 : insets.bottom };
	const isFooterPinned =
		!isScrollable || windowHeight / fontScale >= MIN_PINNED_FOOTER_WINDOW_HEIGHT;

	// KeyboardAvoidingView measures itself against its parent, which a sheet or header moves down.
	function handleLayout({ nativeEvent: { layout } }) {
		setParentTop(Math.max(0, windowHeight - layout.y - layout.height));
	}

	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={parentTop}
			onLayout={handleLayout}
			style={{ flex: 1 }}
		>
			{isScrollable ? (
				<ScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[{ flexGrow: 1 }, contentInset]}
				>
					<View className={cn('grow gap-2.5 px-4 pb-4 pt-2', contentClassName)}>{children}</View>
					{footer && !isFooterPinned && <Footer>{footer}</Footer>}
				</ScrollView>
			) : (
				<View className={cn('flex-1', contentClassName)} style={contentInset}>
					{children}
				</View>
			)}
			{footer && isFooterPinned && <Footer>{footer}</Footer>}
		</KeyboardAvoidingView>
	);
}
