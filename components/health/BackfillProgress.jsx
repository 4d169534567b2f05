import { View } from 'react-native';

import PermissionHeading from '@/components/health/PermissionHeading';
import ReadTypeList from '@/components/health/ReadTypeList';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { formatInteger } from '@/lib/textFormats';

export default function BackfillProgress({ progress }) {
	return (
		<ScreenBody>
			<PermissionHeading
				icon="hourglass-outline"
				title="Reading your last 12 weeks"
				message="Each week becomes a version. Keep Weekdiff open for a moment."
			/>
			<View className="gap-2 pb-2">
				<ProgressBar label="Reading health data" progress={progress} />
				<Text variant="secondary" aria-hidden>
					{formatInteger(progress * 100)}% read
				</Text>
			</View>
			<ReadTypeList />
		</ScreenBody>
	);
}
