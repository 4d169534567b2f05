import { Platform, View } from 'react-native';

import PermissionHeading from '@/components/health/PermissionHeading';
import ReadTypeList from '@/components/health/ReadTypeList';
import FeatureRow from '@/components/onboarding/FeatureRow';
import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen-body';

const STORE_NAME = Platform.select({ android: 'Health Connect', default: 'Apple Health' });

export default function PermissionRequest({ onContinue }) {
	return (
		<ScreenBody footer={<Button label="Continue" onPress={onContinue} />}>
			<PermissionHeading
				icon="heart"
				title="Let your weeks fill themselves in"
				message={`Weekdiff reads your last 12 weeks from ${STORE_NAME}, so there is a report for you today.`}
			/>
			<ReadTypeList />
			<View className="gap-3.5 px-1 pt-3">
				<FeatureRow
					icon="eye-outline"
					title="Read, never written"
					description="You choose which types to share next."
				/>
				<FeatureRow
					icon="lock-closed-outline"
					title="Compared on this phone"
					description="Your health data is never uploaded."
				/>
			</View>
		</ScreenBody>
	);
}
