import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { FlatList, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingAddButton } from '@/components/ui/floating-add-button';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/useTheme';

const SCREEN_PADDING = 16;
const CARD_GAP = 10;
const ADD_BUTTON_CLEARANCE = 96;

// A style and not a class, because third-party lists do not accept `contentContainerClassName`.
function getContentStyle(addAction) {
	return {
		flexGrow: 1,
		paddingHorizontal: SCREEN_PADDING,
		paddingBottom: addAction ? ADD_BUTTON_CLEARANCE : SCREEN_PADDING,
	};
}

function TabFrame({ addAction, children }) {
	const insets = useSafeAreaInsets();

	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			{children}
			{addAction && <FloatingAddButton {...addAction} />}
		</View>
	);
}

function TabTitle({ title, subtitle }) {
	return (
		<View className="gap-1.5 pt-3">
			<Text variant="tabTitle" role="heading">
				{title}
			</Text>
			{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
		</View>
	);
}

function CardGap() {
	return <View style={{ height: CARD_GAP }} />;
}

export function TabScreen({ title, children }) {
	const scrollRef = useRef(null);
	useScrollToTop(scrollRef);

	return (
		<TabFrame>
			<ScrollView ref={scrollRef} contentContainerStyle={[getContentStyle(), { gap: CARD_GAP }]}>
				<TabTitle title={title} />
				{children}
			</ScrollView>
		</TabFrame>
	);
}

/** A virtualized tab. `header` follows the title, and other props go to `ListComponent`. */
export function TabListScreen({
	title,
	subtitle,
	header,
	addAction,
	onRefresh,
	isRefreshing = false,
	ListComponent = FlatList,
	...listProps
}) {
	const { colors } = useTheme();
	const listRef = useRef(null);
	useScrollToTop(listRef);

	return (
		<TabFrame addAction={addAction}>
			<ListComponent
				ref={listRef}
				contentContainerStyle={getContentStyle(addAction)}
				ItemSeparatorComponent={CardGap}
				ListHeaderComponent={
					<View style={{ gap: CARD_GAP, paddingBottom: CARD_GAP }}>
						<TabTitle title={title} subtitle={subtitle} />
						{header}
					</View>
				}
				refreshControl={
					onRefresh && (
						<RefreshControl
							refreshing={isRefreshing}
							onRefresh={onRefresh}
							tintColor={colors.mutedForeground}
							colors={[colors.tint]}
							progressBackgroundColor={colors.card}
						/>
					)
				}
				{...listProps}
			/>
		</TabFrame>
	);
}
