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
				title="Fill in your last 12 weeks"
				message={`Weekdiff reads four things from ${STORE_NAME}, so your report is ready today.`}
			/>
			<ReadTypeList />
			<View className="gap-3.5 px-1 pt-3">
				<FeatureRow
					icon="eye-outline"
					title="Read, never written"
					description="Next, you choose what to allow."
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
