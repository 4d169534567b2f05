import { View } from 'react-native';

import { cn } from '@/lib/classNames';

export function Separator({ className }) {
	return <View className={cn('h-px bg-border', className)} />;
}
