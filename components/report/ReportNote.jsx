import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

export default function ReportNote({ weekId, note }) {
	const hasNote = note !== null;

	return (
		<>
			{hasNote && <SectionHeading title="Your note" icon="document-text-outline" />}
			<Card onPress={() => router.push(`/note/${weekId}`)} className="gap-3">
				{hasNote && <Text>{note}</Text>}
				<View className="flex-row items-center gap-2">
					<Icon name="create-outline" color="tint" />
					<Text variant="strong" className="shrink text-tint">
						{hasNote ? 'Edit note' : 'Add a note to this version'}
					</Text>
				</View>
			</Card>
		</>
	);
}
