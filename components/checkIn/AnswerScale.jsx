import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SUBJECTS } from '@/constants/subjects';
import { useTheme } from '@/hooks/useTheme';
import { cn } from '@/lib/classNames';

const DOT_SIZES = [8, 11, 14, 17, 20];

// Window widths, divided by the font scale, below which five labels need a denser layout.
const MIN_REGULAR_WIDTH = 360;
const MIN_COMPACT_WIDTH = 316;

const TILE_CLASSES = 'min-h-[66px] flex-1 justify-center gap-1 py-2';
const LAYOUT_CLASSES = {
	regular: { scale: 'flex-row gap-1.5', option: TILE_CLASSES, label: 'text-[13px] leading-[18px]' },
	compact: {
		scale: '-mx-1.5 flex-row gap-1',
		option: TILE_CLASSES,
		label: 'text-caption tracking-[-0.3px]',
	},
	stacked: { scale: 'gap-1.5', option: 'min-h-12 flex-row gap-3 px-3.5 py-2', label: 'shrink' },
};

function selectLayout({ width, fontScale }) {
	if (width / fontScale >= MIN_REGULAR_WIDTH) return 'regular';
	return width / fontScale >= MIN_COMPACT_WIDTH ? 'compact' : 'stacked';
}

function AnswerOption({ area, label, dotSize, layoutClasses, isSelected, isLocked, onPress }) {
	const { colors, getSubjectColors } = useTheme();
	const areaColors = getSubjectColors(area);
	const dotColor = isSelected ? colors.background : areaColors.chart;

	return (
		<Pressable
			role="radio"
			aria-label={`${SUBJECTS[area].label}: ${label}`}
			aria-checked={isSelected}
			disabled={isLocked}
			onPress={onPress}
			className={cn(
				'items-center rounded-xl active:opacity-60',
				layoutClasses.option,
				isLocked && !isSelected && 'opacity-40',
			)}
			style={{ backgroundColor: isSelected ? areaColors.text : colors.background }}
		>
			<View className="h-5 w-5 items-center justify-center">
				<View
					className="rounded-full"
					style={{ width: dotSize, height: dotSize, backgroundColor: dotColor }}
				/>
			</View>
			<Text className={cn(layoutClasses.label, isSelected && 'font-semibold text-background')}>
				{label}
			</Text>
		</Pressable>
	);
}

export default function AnswerScale({ area, choice, isLocked, onPressChoice }) {
	const layoutClasses = LAYOUT_CLASSES[selectLayout(useWindowDimensions())];

	return (
		<View className={layoutClasses.scale}>
			{SUBJECTS[area].answerLabels.map((label, index) => (
				<AnswerOption
					key={label}
					area={area}
					label={label}
					dotSize={DOT_SIZES[index]}
					layoutClasses={layoutClasses}
					isSelected={choice === index + 1}
					isLocked={isLocked}
					onPress={() => onPressChoice(index + 1)}
				/>
			))}
		</View>
	);
}
