import { FlatList, Pressable, useWindowDimensions } from 'react-native';

import { SelectionIcon } from '@/components/ui/selection-icon';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';

const BASE_ROW_HEIGHT = 54;
const ROW_COUNT_ABOVE_SELECTION = 3;

function VersionRow({ version, height, isSelected, onPress }) {
	const { formatWeekRange } = useDateFormats();
	const dates = formatWeekRange(version.startDate, version.endDate, { withYear: true });

	return (
		<Pressable
			role="radio"
			aria-label={`Version ${version.versionNumber}, ${dates}`}
			aria-checked={isSelected}
			onPress={onPress}
			className="flex-row items-center gap-3 border-b border-border px-5 active:bg-card"
			style={{ height }}
		>
			<Text variant="version" className="min-w-10">
				v{version.versionNumber}
			</Text>
			<Text numberOfLines={2} adjustsFontSizeToFit className="flex-1">
				{dates}
			</Text>
			<SelectionIcon isSelected={isSelected} />
		</Pressable>
	);
}

/** Rows have a fixed height, so the list opens at the selection without measuring those above. */
export default function VersionList({ versions, selectedWeekId, onSelect }) {
	const { fontScale, height: windowHeight } = useWindowDimensions();
	const rowHeight = Math.ceil(BASE_ROW_HEIGHT * Math.max(1, fontScale));
	const rowsPerScreen = Math.ceil(windowHeight / rowHeight);
	const selectedIndex = versions.findIndex(({ weekId }) => weekId === selectedWeekId);
	// A list too short to scroll would never render the rows above `initialScrollIndex`.
	const initialIndex =
		versions.length < rowsPerScreen ? 0 : Math.max(0, selectedIndex - ROW_COUNT_ABOVE_SELECTION);

	return (
		<FlatList
			data={versions}
			keyExtractor={({ weekId }) => weekId}
			getItemLayout={(data, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
			initialScrollIndex={initialIndex}
			initialNumToRender={rowsPerScreen}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			renderItem={({ item: version }) => (
				<VersionRow
					version={version}
					height={rowHeight}
					isSelected={version.weekId === selectedWeekId}
					onPress={() => onSelect(version.weekId)}
				/>
			)}
		/>
	);
}
