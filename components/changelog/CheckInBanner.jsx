import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { AREAS } from '@/constants/subjects';
import { useGetCheckInQuery } from '@/store/checkInApi';

function openCheckIn() {
	router.push('/check-in');
}

export default function CheckInBanner() {
	const { data: checkIn } = useGetCheckInQuery();
	if (!checkIn) {
		return null;
	}

	const answerCount = AREAS.filter((area) => checkIn.choices[area] !== null).length;
	if (answerCount === AREAS.length) {
		return (
			<Banner
				variant="plain"
				icon="checkmark-circle-outline"
				message="Edit this week’s check-in"
				onPress={openCheckIn}
			/>
		);
	}
	return (
		<Banner
			icon="chatbubble-ellipses"
			title="How is this week going?"
			message={`${answerCount} of ${AREAS.length} answered · closes Sunday`}
			onPress={openCheckIn}
		/>
	);
}
