import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

export function SectionHeading({ title, icon, className }) {
	return (
		<View className={cn('-mb-0.5 mt-1.5 flex-row items-center gap-1.5 px-1', className)}>
			{icon && <Icon name={icon} size={15} color="mutedForeground" />}
			<Text variant="secondary" role="heading" className="shrink font-semibold">
				{title}
			</Text>
		</View>
	);
}

export function SectionFootnote({ className, children }) {
	return (
		<Text variant="secondary" className={cn('px-1', className)}>
			{children}
		</Text>
	);
}
