import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { SUBJECTS } from '@/constants/subjects';
import { formatList } from '@/lib/textFormats';

export default function CheckInOffer({ weekId, areas }) {
	const areaNames = formatList(areas.map((area) => SUBJECTS[area].label));

	return (
		<Banner
			icon="chatbubble-ellipses"
			title="Finish this version’s check-in"
			message={`${areaNames} can still be answered.`}
			onPress={() => router.push({ pathname: '/check-in', params: { weekId } })}
		/>
	);
}
