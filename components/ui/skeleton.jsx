import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { cn } from '@/lib/classNames';

export function Skeleton({ className }) {
	return <View className={cn('h-4 rounded-md bg-border', className)} />;
}

export function SkeletonCards({ count = 3 }) {
	return (
		<View accessible aria-label="Loading" aria-busy className="gap-2.5">
			{Array.from({ length: count }, (_, index) => (
				<Card key={index} className="gap-3">
					<Skeleton className="w-1/3" />
					<Skeleton className="h-6 w-11/12" />
					<Skeleton className="w-3/5" />
				</Card>
			))}
		</View>
	);
}
