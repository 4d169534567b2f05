import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { APPEARANCE_LABELS } from '@/components/settings/appearanceLabels';
import AppearancePreview from '@/components/settings/AppearancePreview';
import { ListGroup, RadioRow } from '@/components/ui/list';
import { SectionFootnote } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { APPEARANCES } from '@/constants/settings';
import { selectSettings, updateSettings } from '@/store/settingsSlice';

function AppearanceLabel({ appearance }) {
	return (
		<View className="shrink flex-row items-center gap-4">
			<AppearancePreview appearance={appearance} />
			<Text className="shrink">{APPEARANCE_LABELS[appearance]}</Text>
		</View>
	);
}

export default function AppearanceScreen() {
	const dispatch = useDispatch();
	const settings = useSelector(selectSettings);

	return (
		<StackScreen title="Appearance">
			<ListGroup role="radiogroup" aria-label="Appearance">
				{APPEARANCES.map((appearance) => (
					<RadioRow
						key={appearance}
						label={<AppearanceLabel appearance={appearance} />}
						isSelected={appearance === settings.appearance}
						onPress={() => dispatch(updateSettings({ appearance }))}
					/>
				))}
			</ListGroup>
			<SectionFootnote>
				System follows your phone’s light or dark setting. Share cards keep their own look.
			</SectionFootnote>
		</StackScreen>
	);
}
