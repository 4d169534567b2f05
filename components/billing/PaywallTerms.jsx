import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { PLANS } from '@/constants/plans';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';

// The footer is pinned, so unlimited scaling would leave no room for the plans.
const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

export default function PaywallTerms({ product }) {
	const renewal = product
		? `Renews at ${product.price} every ${PLANS[product.plan].period}`
		: 'A subscription renews automatically';

	return (
		<View className="-mb-3 items-center pt-2">
			<Text {...TEXT_PROPS} className="max-w-64 text-center">
				{renewal} until you cancel in your store account.
			</Text>
			<View className="-mt-2 flex-row items-center">
				<TextLink {...TEXT_PROPS} label="Terms" href="/terms" />
				<TextLink {...TEXT_PROPS} label="Privacy" href="/privacy" />
			</View>
		</View>
	);
}
