import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import PaywallHeading from '@/components/billing/PaywallHeading';
import PaywallTerms from '@/components/billing/PaywallTerms';
import PlanOptions, { PlanOptionsSkeleton } from '@/components/billing/PlanOptions';
import StoreNotice from '@/components/billing/StoreNotice';
import { Button } from '@/components/ui/button';
import { FeatureList } from '@/components/ui/feature-list';
import { Sheet } from '@/components/ui/sheet';
import { PAID_FEATURES } from '@/constants/plans';
import { usePaywallExit } from '@/hooks/usePaywallExit';
import { useBillingRequests } from '@/hooks/useBillingRequests';
import { useGetProductsQuery } from '@/store/billingApi';

// In a shorter window the plans come before the features, so that prices show without scrolling.
const MIN_TALL_WINDOW_HEIGHT = 780;

export default function PaywallScreen() {
	const { feature, next } = useLocalSearchParams();
	const { height, fontScale } = useWindowDimensions();
	const { data: products, error: productsError, isFetching, refetch } = useGetProductsQuery();
	const { purchasePlan, restorePurchases, isPurchasing, isRestoring, noticeCode, clearNotice } =
		useBillingRequests();
	const [chosenPlan, setChosenPlan] = useState(null);
	usePaywallExit(next);

	const product = products?.find(({ plan }) => plan === chosenPlan) ?? products?.[0];
	const isBusy = isFetching || isPurchasing || isRestoring;
	const visibleNoticeCode = isBusy ? null : (noticeCode ?? productsError?.code);
	const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
	const featureList = (
		<FeatureList features={PAID_FEATURES} labelVariant="strong" className="grow" />
	);

	function reloadProducts() {
		clearNotice();
		refetch();
	}

	return (
		<Sheet
			action={{
				label: 'Restore',
				isLoading: isRestoring,
				disabled: isPurchasing,
				onPress: restorePurchases,
			}}
			contentClassName="gap-5 px-6 pb-1 pt-0"
			footer={
				<View className="px-2">
					{visibleNoticeCode && <StoreNotice code={visibleNoticeCode} className="mb-3" />}
					{productsError ? (
						<Button
							variant="secondary"
							label="Try again"
							disabled={isBusy}
							onPress={reloadProducts}
						/>
					) : (
						<Button
							label={isPurchasing ? 'Waiting for the store' : 'Purchase'}
							isLoading={isPurchasing}
							disabled={!product || isRestoring}
							onPress={() => purchasePlan(product.plan)}
						/>
					)}
					<PaywallTerms product={product} />
				</View>
			}
		>
			<PaywallHeading featureId={feature} />
			{isTallWindow && featureList}
			{isFetching && !product && <PlanOptionsSkeleton />}
			{product && (
				<PlanOptions
					products={products}
					selectedPlan={product.plan}
					disabled={isBusy}
					onChange={setChosenPlan}
				/>
			)}
			{!isTallWindow && featureList}
		</Sheet>
	);
}
