import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PLANS } from '@/constants/plans';
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme';

// The footer is pinned, so unlimited scaling would leave no room for the plans.
function FooterText(textProps) {
	return <Text variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} {...textProps} />;
}

function LegalLink({ label, path }) {
	return (
		<Pressable
			role="link"
			onPress={() => router.push(path)}
			className="min-h-11 justify-center px-2 active:opacity-50"
		>
			<FooterText className="text-tint">{label}</FooterText>
		</Pressable>
	);
}

export default function PaywallTerms({ product }) {
	const renewal = product
		? `Renews at ${product.price} every ${PLANS[product.plan].period}`
		: 'A subscription renews by itself';

	return (
		<View className="-mb-3 items-center pt-2">
			<FooterText className="max-w-64 text-center">
				{renewal} until you cancel in your store account.
			</FooterText>
			<View className="-mt-2 flex-row items-center">
				<LegalLink label="Terms" path="/terms" />
				<FooterText aria-hidden>·</FooterText>
				<LegalLink label="Privacy" path="/privacy" />
			</View>
		</View>
	);
}
