import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, ScrollView, View } from 'react-native';

import GradientFill from '@/components/share/canvas/GradientFill';
import { getPosterBackground } from '@/components/share/canvas/subjectColors';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHARE_TEMPLATES, TEMPLATE_COLORS } from '@/constants/shareTemplates';
import { cn } from '@/lib/classNames';

const SWATCH_ICONS = {
	dusk: 'partly-sunny-outline',
	paper: 'newspaper-outline',
	terminal: 'terminal-outline',
	receipt: 'receipt-outline',
	poster: 'text',
	story: 'phone-portrait-outline',
};

function Swatch({ templateId, changes }) {
	const { gradient, background, foreground } = TEMPLATE_COLORS[templateId];
	const backgroundColor = templateId === 'poster' ? getPosterBackground(changes) : background;

	return (
		<View className="h-[50px] w-[50px] overflow-hidden rounded-[10px]" style={{ backgroundColor }}>
			{gradient && <GradientFill colors={gradient} />}
			<View className="flex-1 items-center justify-center rounded-[10px] border border-foreground/10">
				<Ionicons name={SWATCH_ICONS[templateId]} size={22} color={foreground} aria-hidden />
			</View>
		</View>
	);
}

function TemplateOption({ templateId, changes, isSelected, isLocked, ...pressableProps }) {
	const { label } = SHARE_TEMPLATES[templateId];

	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			aria-label={isLocked ? `${label}, locked` : label}
			className="items-center gap-1 active:opacity-70"
			{...pressableProps}
		>
			<View
				className={cn(
					'rounded-button border-2 p-0.5',
					isSelected ? 'border-tint' : 'border-transparent',
				)}
			>
				<Swatch templateId={templateId} changes={changes} />
				{isLocked && (
					<View className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-background bg-border">
						<Icon name="lock-closed" size={11} />
					</View>
				)}
			</View>
			<Text variant="caption" className={cn('px-1', isSelected && 'text-foreground')}>
				{label}
			</Text>
		</Pressable>
	);
}

export default function TemplatePicker({ selectedId, changes, isPaid, disabled, onSelect }) {
	return (
		<View role="radiogroup" aria-label="Template" className="-mx-4 mt-1">
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				alwaysBounceHorizontal={false}
				contentContainerClassName="grow justify-between px-3"
			>
				{Object.entries(SHARE_TEMPLATES).map(([templateId, template]) => (
					<TemplateOption
						key={templateId}
						templateId={templateId}
						changes={changes}
						isSelected={templateId === selectedId}
						isLocked={template.isPaid && !isPaid}
						disabled={disabled}
						onPress={() => onSelect(templateId)}
					/>
				))}
			</ScrollView>
		</View>
	);
}
