import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '@/lib/classNames';

const MIN_FOOTER_BOTTOM_PADDING = 16;

/**
 * The part of a screen from its header to the bottom of the window: scrolling content and a pinned
 * `footer`, clear of the keyboard and the home indicator.
 */
export function ScreenBody({ footer, isScrollable = true, contentClassName, children }) {
	const insets = useSafeAreaInsets();
	const { height: windowHeight } = useWindowDimensions();
	const [parentTop, setParentTop] = useState(0);
	const contentInset = { paddingBottom: footer ? 0 : insets.bottom };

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
				</ScrollView>
			) : (
				<View className={cn('flex-1', contentClassName)} style={contentInset}>
					{children}
				</View>
			)}
			{footer && (
				<View
					className="gap-1 px-4 pt-3"
					style={{ paddingBottom: Math.max(insets.bottom, MIN_FOOTER_BOTTOM_PADDING) }}
				>
					{footer}
				</View>
			)}
		</KeyboardAvoidingView>
	);
}
