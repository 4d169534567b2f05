import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { cn } from '@/lib/classNames';

const VARIANTS = {
	tinted: { surfaceClassName: 'bg-tint-surface', color: 'tint' },
	primary: { surfaceClassName: 'bg-primary', color: 'primaryForeground' },
	muted: { surfaceClassName: 'bg-border', color: 'foreground' },
	destructive: { surfaceClassName: 'bg-destructive-surface', color: 'destructive' },
};

const SIZES = {
	small: { sizeClassName: 'h-12 w-12', iconSize: 22 },
	medium: { sizeClassName: 'h-14 w-14', iconSize: 28 },
	large: { sizeClassName: 'h-[72px] w-[72px]', iconSize: 32 },
};

export function IconCircle({ icon, variant = 'tinted', size = 'small', className }) {
	const { surfaceClassName, color } = VARIANTS[variant];
	const { sizeClassName, iconSize } = SIZES[size];
	return (
		<View
			className={cn(
				'items-center justify-center rounded-full',
				sizeClassName,
				surfaceClassName,
				className,
			)}
		>
			<Icon name={icon} size={iconSize} color={color} />
		</View>
	);
}
