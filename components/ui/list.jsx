import { Children, Fragment, isValidElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SelectionIcon } from '@/components/ui/selection-icon';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/useTheme';
import { cn } from '@/lib/classNames';

/** A card with a separator between its direct children. */
export function ListGroup({ className, children, ...cardProps }) {
	return (
		<Card className={cn('overflow-hidden p-0', className)} {...cardProps}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Separator className="mx-4" />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}

function RowContainer({ onPress, disabled, className, ...viewProps }) {
	const rowClasses = cn('min-h-[50px] flex-row items-center gap-3 px-4 py-2', className);

	if (!onPress) {
		return <View accessible className={rowClasses} {...viewProps} />;
	}
	return (
		<Pressable
			role="button"
			onPress={onPress}
			disabled={disabled}
			className={cn(rowClasses, 'active:bg-border', disabled && 'opacity-40')}
			{...viewProps}
		/>
	);
}

function RowText({ className, children }) {
	return isValidElement(children) ? children : <Text className={className}>{children}</Text>;
}

/** `label` and `value` are strings or elements. `accessory` replaces the chevron. */
export function ListRow({
	icon,
	label,
	description,
	value = null,
	accessory,
	onPress,
	isDestructive = false,
	hasChevron = Boolean(onPress) && !isDestructive && !accessory,
	...containerProps
}) {
	return (
		<RowContainer onPress={onPress} {...containerProps}>
			{icon && <Icon name={icon} size={21} color={isDestructive ? 'destructive' : 'tint'} />}
			<View className="flex-1 py-1">
				<View className="flex-row flex-wrap items-center justify-between gap-x-3">
					<RowText className={cn('shrink', isDestructive && 'text-destructive')}>{label}</RowText>
					{value !== null && (
						<RowText className="shrink text-label text-muted-foreground">{value}</RowText>
					)}
				</View>
				{description ? <Text variant="secondary">{description}</Text> : null}
			</View>
			{accessory}
			{hasChevron && (
				<View className="-ml-1.5">
					<Icon name="chevron-forward" size={16} color="mutedForeground" />
				</View>
			)}
		</RowContainer>
	);
}

/** The whole row is the touch target, because the native switch is under 44 points high. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
	const { colors } = useTheme();

	return (
		<ListRow
			role="switch"
			aria-checked={isOn}
			onPress={() => onChange(!isOn)}
			accessory={
				<View aria-hidden className="pointer-events-none">
					<Switch
						value={isOn}
						trackColor={{ false: colors.mutedChart, true: colors.primary }}
						thumbColor={colors.primaryForeground}
						activeThumbColor={colors.primaryForeground}
					/>
				</View>
			}
			{...rowProps}
		/>
	);
}

export function RadioRow({ isSelected, ...rowProps }) {
	return (
		<ListRow
			role="radio"
			aria-checked={isSelected}
			accessory={<SelectionIcon isSelected={isSelected} />}
			{...rowProps}
		/>
	);
}
