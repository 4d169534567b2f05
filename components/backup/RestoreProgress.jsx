import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

export default function RestoreProgress({ progress }) {
	return (
		<View className="grow justify-center gap-3 px-4 pb-16">
			<Text variant="headline" role="heading" className="text-center">
				Restoring your history
			</Text>
			<Text className="mb-3 text-center text-muted-foreground">
				Each version’s report is being rebuilt.
			</Text>
			<ProgressBar label="Restore progress" progress={progress} />
		</View>
	);
}
