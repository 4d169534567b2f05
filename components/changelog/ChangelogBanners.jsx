import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import CheckInBanner from '@/components/changelog/CheckInBanner';
import CheckInSetupOffer from '@/components/changelog/CheckInSetupOffer';
import { Banner } from '@/components/ui/banner';
import { useGetHealthConnectionQuery } from '@/store/changelogApi';
import { selectIsCheckInSetupOffered } from '@/store/onboardingSlice';

function openPermission() {
	router.push('/permission');
}

export default function ChangelogBanners() {
	const { data: healthConnection } = useGetHealthConnectionQuery();
	const isSetupOffered = useSelector(selectIsCheckInSetupOffered);
	if (!healthConnection) {
		return null;
	}

	const { state, hasStoredValues } = healthConnection;
	return (
		<>
			{state === 'lapsed' && (
				<Banner
					icon="unlink"
					title="Reconnect health data"
					message="Until then, it shows as missing."
					onPress={openPermission}
				/>
			)}
			{state === 'not_asked' && hasStoredValues && (
				<Banner
					icon="heart"
					title="Connect health data"
					message="Continue your history on this phone."
					onPress={openPermission}
				/>
			)}
			{state === 'connected' && !isSetupOffered ? <CheckInSetupOffer /> : <CheckInBanner />}
		</>
	);
}
