import { View } from 'react-native';

import LogoLabel from '@/components/LogoLabel';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { PAID_FEATURES } from '@/constants/plans';
import { formatCount } from '@/lib/textFormats';
import { useGetLockedVersionCountQuery } from '@/store/billingApi';

const [HISTORY_FEATURE] = PAID_FEATURES;

function describeLockedVersions(versionCount) {
	const verb = versionCount === 1 ? 'is' : 'are';
	return `${formatCount(versionCount, 'earlier version')} ${verb} already on your phone.`;
}

export default function PaywallHeading({ featureId }) {
	const feature = PAID_FEATURES.find(({ id }) => id === featureId) ?? HISTORY_FEATURE;
	const { data: lockedVersionCount, isLoading } = useGetLockedVersionCountQuery(undefined, {
		skip: feature !== HISTORY_FEATURE,
	});
	const description =
		lockedVersionCount > 0 ? describeLockedVersions(lockedVersionCount) : feature.description;

	return (
		<View className="gap-1.5">
			<LogoLabel label="Weekdiff Plus" />
			<Text variant="display" role="heading" className="max-[359px]:text-summary">
				{feature.headline}
			</Text>
			{isLoading ? (
				<Skeleton className="my-[3px] w-4/5" />
			) : (
				<Text className="text-muted-foreground">{description}</Text>
			)}
		</View>
	);
}
