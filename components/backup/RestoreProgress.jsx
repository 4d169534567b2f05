import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatInteger } from '@/lib/textFormats';

export default function RestoreProgress({ progress }) {
	return (
		<View className="grow justify-center gap-3 px-4 pb-16">
			<IconCircle icon="hourglass-outline" size="large" className="mb-2 self-center" />
			<Text variant="headline" role="heading" className="text-center">
				Restoring your history
			</Text>
			<Text className="mb-3 text-center text-muted-foreground">
				Each version’s report is being rebuilt.
			</Text>
			<ProgressBar label="Restore progress" progress={progress} />
			<Text variant="secondary" aria-hidden className="text-center">
				{formatInteger(progress * 100)}% restored
			</Text>
		</View>
	);
}
