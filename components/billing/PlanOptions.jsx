import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SelectionIcon } from '@/components/ui/selection-icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { PLANS } from '@/constants/plans';
import { cn } from '@/lib/classNames';

const OPTION_CLASSES = 'min-h-[58px] flex-row items-center gap-2.5 py-2';

export function PlanOptionsSkeleton() {
	return (
		<View accessible aria-label="Loading prices" aria-busy className="gap-2.5">
			{Object.keys(PLANS).map((plan) => (
				<Card key={plan} className={cn(OPTION_CLASSES, 'justify-between')}>
					<Skeleton className="w-1/4" />
					<Skeleton className="w-1/3" />
				</Card>
			))}
		</View>
	);
}

function PlanOption({ product, isSelected, disabled, onPress }) {
	const { label, period } = PLANS[product.plan];
	const priceText = `${product.price} a ${period}`;

	return (
		<Card
			role="radio"
			aria-label={`${label}, ${priceText}`}
			aria-checked={isSelected}
			disabled={disabled}
			onPress={onPress}
			className={cn(
				OPTION_CLASSES,
				'border-2',
				isSelected ? 'border-tint' : 'border-transparent',
				disabled && !isSelected && 'opacity-40',
			)}
		>
			<SelectionIcon isSelected={isSelected} />
			<View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
				<Text variant="strong">{label}</Text>
				<Text variant="strong" className="shrink">
					{priceText}
				</Text>
			</View>
		</Card>
	);
}

export default function PlanOptions({ products, selectedPlan, disabled, onChange }) {
	return (
		<View role="radiogroup" aria-label="Plan" className="gap-2.5">
			{products.map((product) => (
				<PlanOption
					key={product.plan}
					product={product}
					isSelected={product.plan === selectedPlan}
					disabled={disabled}
					onPress={() => onChange(product.plan)}
				/>
			))}
		</View>
	);
}
