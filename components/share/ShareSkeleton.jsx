import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { DEFAULT_TEMPLATE_ID, SHARE_TEMPLATES } from '@/constants/shareTemplates';
import { useSharePreviewSize } from '@/hooks/useSharePreviewSize';

export default function ShareSkeleton() {
	const previewSize = useSharePreviewSize(DEFAULT_TEMPLATE_ID);

	return (
		<View accessible aria-label="Loading" aria-busy className="gap-[18px]">
			<View className="gap-3 self-center rounded-card bg-card p-6" style={previewSize}>
				<Skeleton className="mb-2 w-1/4" />
				<Skeleton className="h-6" />
				<Skeleton className="h-6 w-3/4" />
			</View>
			<View className="flex-row justify-between gap-2">
				{Object.keys(SHARE_TEMPLATES).map((templateId) => (
					<Skeleton key={templateId} className="h-[50px] w-[50px] shrink rounded-[10px] bg-card" />
				))}
			</View>
		</View>
	);
}
