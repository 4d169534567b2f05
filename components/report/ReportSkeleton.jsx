import { View } from 'react-native';

import { Skeleton, SkeletonCards } from '@/components/ui/skeleton';

export default function ReportSkeleton() {
	return (
		<>
			<View className="gap-3 pb-4 pt-1">
				<Skeleton className="w-3/5" />
				<Skeleton className="h-7" />
				<Skeleton className="h-7 w-4/5" />
			</View>
			<SkeletonCards />
		</>
	);
}
