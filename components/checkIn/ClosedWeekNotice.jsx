import { Banner } from '@/components/ui/banner';
import { AREAS } from '@/constants/subjects';

function getMessage(lockedAreaCount) {
	if (lockedAreaCount === 0) return 'You can still answer. Each answer is locked once you save it.';
	if (lockedAreaCount === AREAS.length) return 'Earlier answers are locked.';
	return 'Earlier answers are locked. You can still answer the rest.';
}

export default function ClosedWeekNotice({ lockedAreaCount }) {
	return (
		<Banner
			isAnnounced
			icon="lock-closed"
			title="This week has closed"
			message={getMessage(lockedAreaCount)}
		/>
	);
}
