import { HEALTH_STORE_NAME } from '@/components/health/healthStoreName';
import PermissionHeading from '@/components/health/PermissionHeading';
import ReadTypeList from '@/components/health/ReadTypeList';
import { Button } from '@/components/ui/button';
import { FeatureList } from '@/components/ui/feature-list';
import { ScreenBody } from '@/components/ui/screen-body';

const PRIVACY_FEATURES = [
	{
		icon: 'eye-outline',
		label: 'Read, never written',
		detail: 'Next, you choose what to allow.',
	},
	{
		icon: 'lock-closed-outline',
		label: 'Compared on this phone',
		detail: 'Your health data is never uploaded.',
	},
];

export default function PermissionRequest({ onContinue }) {
	return (
		<ScreenBody footer={<Button label="Continue" onPress={onContinue} />}>
			<PermissionHeading
				icon="heart"
				title="Fill in your last 12 weeks"
				message={`Weekdiff reads four things from ${HEALTH_STORE_NAME}, so your report is ready today.`}
			/>
			<ReadTypeList />
			<FeatureList features={PRIVACY_FEATURES} labelVariant="strong" className="px-1 pt-3" />
		</ScreenBody>
	);
}
