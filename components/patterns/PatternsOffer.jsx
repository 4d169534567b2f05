import { router } from 'expo-router';
import { View } from 'react-native';

import PatternCard from '@/components/patterns/PatternCard';
import { Button } from '@/components/ui/button';
import { FeatureList } from '@/components/ui/feature-list';
import { TabScreen } from '@/components/ui/tab-screen';
import { Text } from '@/components/ui/text';
import { computeTrend } from '@/lib/patterns/trend';
import { getPaywallRoute } from '@/lib/paywallRoute';

const EXAMPLE_VALUES = [
	5700, 6200, 5600, 6000, 6400, 5900, 5800, 6500, 6100, 6300, 6700, 6200, 6000, 6400, 6200, 6300,
	7200, 7600, 7300, 7000, 7700, 7400, 7200, 7600, 7900, 8100,
];
const EXAMPLE = {
	pattern: { subject: 'steps', values: EXAMPLE_VALUES, trend: computeTrend(EXAMPLE_VALUES) },
	moments: [{ title: 'New job', weekIndex: 16 }],
	dateLabels: ['26 weeks ago', 'Last week'],
};

const FEATURES = [
	{ icon: 'trending-up', label: 'Trends in your health and check-ins' },
	{ icon: 'flag-outline', label: 'Your moments on every chart' },
	{ icon: 'calendar-outline', label: 'From 12 weeks to your full history' },
];

export default function PatternsOffer() {
	return (
		<TabScreen title="Patterns">
			<Text variant="headline">Some changes are too slow to show in one week.</Text>
			<View
				accessible
				role="img"
				aria-label="Example, not your data: a chart of steps rising over 26 weeks, with a new job marked."
				className="-mx-1 mt-1 rounded-[20px] bg-tint-surface p-1"
			>
				<View aria-hidden>
					<Text variant="secondary" className="pb-2 pt-1 text-center font-semibold text-tint">
						Example, not your data
					</Text>
					<PatternCard {...EXAMPLE} />
				</View>
			</View>
			<FeatureList features={FEATURES} className="grow px-1 py-3" />
			<Button
				label="Get Patterns with Plus"
				onPress={() => router.push(getPaywallRoute('patterns'))}
			/>
		</TabScreen>
	);
}
