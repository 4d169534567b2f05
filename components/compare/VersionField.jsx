import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import VersionPicker from '@/components/compare/VersionPicker';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDateFormats } from '@/hooks/useDateFormats';

const MIN_FIELD_WIDTH = 130;

export default function VersionField({ label, version, onChange }) {
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const { fontScale } = useWindowDimensions();
	const { formatWeekRange } = useDateFormats();
	const dates = formatWeekRange(version.startDate, version.endDate, { withYear: true });

	function selectVersion(weekId) {
		setIsPickerOpen(false);
		onChange(weekId);
	}

	return (
		<View className="grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
			<Card
				aria-label={`${label}: version ${version.versionNumber}, ${dates}`}
				onPress={() => setIsPickerOpen(true)}
				className="grow gap-0.5 px-3.5 py-3"
			>
				<Text variant="caption">{label}</Text>
				<View className="flex-row items-center justify-between">
					<Text variant="version" className="text-title text-tint">
						v{version.versionNumber}
					</Text>
					<Icon name="chevron-down" size={16} color="tint" />
				</View>
				<Text variant="caption" className="text-foreground">
					{dates}
				</Text>
			</Card>
			<VersionPicker
				isOpen={isPickerOpen}
				selectedWeekId={version.weekId}
				onSelect={selectVersion}
				onClose={() => setIsPickerOpen(false)}
			/>
		</View>
	);
}
