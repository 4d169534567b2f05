import { View } from 'react-native';

import BeforeAfterBars from '@/components/charts/BeforeAfterBars';
import WeeklyLineChart from '@/components/charts/WeeklyLineChart';
import Headline from '@/components/report/Headline';
import StatRow from '@/components/StatRow';
import SubjectLabel from '@/components/SubjectLabel';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const CHART_HEIGHT = 54;
const SIGNIFICANCE_LABEL = 'Stands out';

function formatSpokenStats(stats) {
	return stats.map(({ label, value }) => `${label}: ${value}.`).join(' ');
}

function formatSpokenLabel(kind, { label, headline, caption, isSignificant, stats, remarks }) {
	return [
		`${label}, ${kind}.`,
		headline.unit ? `${headline.value} ${headline.unit}.` : `${headline.value}.`,
		`${caption}.`,
		isSignificant && `${SIGNIFICANCE_LABEL}.`,
		formatSpokenStats(stats),
		...remarks,
	]
		.filter(Boolean)
		.join(' ');
}

export default function ChangeCard({ kind, card, onPress }) {
	const { subject, series, bars, stats } = card;

	return (
		<Card
			accessible
			aria-label={formatSpokenLabel(kind, card)}
			onPress={onPress}
			className="gap-2.5 pt-3.5"
		>
			<View className="gap-1">
				<View className="min-h-[26px] flex-row items-center gap-1.5">
					<View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
						<SubjectLabel subject={subject} label={card.label} />
						{card.isSignificant && <Badge icon="flash" label={SIGNIFICANCE_LABEL} />}
					</View>
					{onPress && <Icon name="chevron-forward" size={16} color="mutedForeground" />}
				</View>
				<View className="flex-row items-center gap-2">
					<View className="flex-1 gap-0.5">
						<Headline {...card.headline} numberVariant="number" wordVariant="title" />
						<Text variant="secondary">{card.caption}</Text>
					</View>
					{series && (
						<WeeklyLineChart
							subject={subject}
							series={series}
							height={CHART_HEIGHT}
							className="w-[30%]"
						/>
					)}
					{bars && (
						<BeforeAfterBars subject={subject} {...bars} summary={formatSpokenStats(stats)} />
					)}
				</View>
			</View>
			{card.remarks.length > 0 && (
				<Text variant="secondary" className="text-foreground">
					{card.remarks.join(' ')}
				</Text>
			)}
			<StatRow stats={stats} />
		</Card>
	);
}
