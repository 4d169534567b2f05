import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/classNames';

// Segments share the width equally, and wrap when a large text size makes them narrower than this.
const MIN_SEGMENT_WIDTH = 68;

function Segment({ option, isSelected, onPress }) {
	const { fontScale } = useWindowDimensions();

	return (
		<Pressable
			role="radio"
			aria-label={option.accessibilityLabel}
			aria-checked={isSelected}
			onPress={onPress}
			className="min-h-11 grow p-[3px] active:opacity-60"
			style={{ flexBasis: MIN_SEGMENT_WIDTH * fontScale }}
		>
			<View
				className={cn(
					'grow justify-center overflow-hidden rounded-[9px] py-1',
					isSelected && 'bg-background',
				)}
			>
				<Text
					variant="secondary"
					className={cn(
						'text-center max-[359px]:text-caption',
						isSelected && 'font-semibold text-foreground',
					)}
				>
					{option.label}
				</Text>
			</View>
		</Pressable>
	);
}

/** `options` is an array of `{ value, label, accessibilityLabel }`. `label` is only spoken. */
export function SegmentedControl({ label, options, value, onChange, className }) {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className={cn('flex-row flex-wrap rounded-xl bg-card', className)}
		>
			{options.map((option) => (
				<Segment
					key={option.value}
					option={option}
					isSelected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</View>
	);
}
