import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';

const ACTION_WIDTH = 72;
const OPEN_THRESHOLD_PERCENT = 30;
// The default of 2 points turns a slightly unsteady tap into a swipe.
const SWIPE_START_DISTANCE = 8;

const ACTIONS = {
	edit: { label: 'Edit', icon: 'pencil', variant: 'tinted' },
	delete: { label: 'Delete', icon: 'trash', variant: 'destructive' },
};

function SwipeActions({ actionNames, isOpen, onAction }) {
	return (
		<View aria-hidden={!isOpen} className="flex-1 flex-row justify-end">
			{actionNames.map((name) => {
				const { label, icon, variant } = ACTIONS[name];
				return (
					<Pressable
						key={name}
						role="button"
						onPress={() => onAction(name)}
						className="items-center justify-center gap-1 active:opacity-60"
						style={{ width: ACTION_WIDTH }}
					>
						<IconCircle icon={icon} variant={variant} />
						<Text
							variant="caption"
							className="font-semibold"
							maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
						>
							{label}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}

function SwipeCard({ actionNames, onAction, onPress, children }) {
	return (
		<Card
			onPress={onPress}
			accessibilityActions={actionNames.map((name) => ({ name, label: ACTIONS[name].label }))}
			onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName)}
		>
			{children}
		</Card>
	);
}

/** SwipeListView reads `key` and `rightOpenValue` from each row. */
function createRow(item) {
	const actionNames = item.isReadOnly ? ['delete'] : ['edit', 'delete'];
	return { key: item.id, rightOpenValue: -actionNames.length * ACTION_WIDTH, actionNames, item };
}

/**
 * A `ListComponent` for `TabListScreen` whose cards reveal Edit and Delete on a swipe, and offer
 * them as accessibility actions. Each of `items` has an `id`; one with `isReadOnly` has no Edit.
 */
export default function SwipeCardList({
	ref,
	items,
	renderContent,
	onOpen,
	onEdit,
	onDelete,
	...listProps
}) {
	const [openRowKey, setOpenRowKey] = useState(null);
	const actionHandlers = { edit: onEdit, delete: onDelete };

	function renderCard({ item: { key, item, actionNames } }) {
		return (
			<SwipeCard
				actionNames={actionNames}
				onAction={(name) => actionHandlers[name](item)}
				onPress={() => {
					// A press on an open row only closes it.
					if (key !== openRowKey) onOpen(item);
				}}
			>
				{renderContent(item)}
			</SwipeCard>
		);
	}

	function renderActions({ item: { key, item, actionNames } }, rowsByKey) {
		return (
			<SwipeActions
				actionNames={actionNames}
				isOpen={key === openRowKey}
				onAction={(name) => {
					rowsByKey[key].closeRow();
					actionHandlers[name](item);
				}}
			/>
		);
	}

	return (
		<SwipeListView
			listViewRef={ref}
			data={items.map(createRow)}
			renderItem={renderCard}
			renderHiddenItem={renderActions}
			onRowOpen={(key) => setOpenRowKey(key)}
			onRowClose={(key) => setOpenRowKey((current) => (current === key ? null : current))}
			closeOnRowBeginSwipe
			disableRightSwipe
			disableHiddenLayoutCalculation
			directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
			swipeToOpenPercent={OPEN_THRESHOLD_PERCENT}
			{...listProps}
		/>
	);
}
