import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useVersionDates } from '@/hooks/useVersionDates';
import { formatComparisonLabel } from '@/lib/findings/comparisonLabel';
import { NO_DATA_TEXT } from '@/lib/summary';

function getRemark({ status, hasData, versionNumber }) {
	if (status === 'open') return 'This week is still open. Its full report arrives on Monday.';
	if (!hasData) return NO_DATA_TEXT;
	return versionNumber === 1
		? 'This is your starting point. Comparisons begin with version 2.'
		: null;
}

export default function ReportHeading({ report }) {
	const dates = useVersionDates(report);
	const { status, summary } = report;
	const remark = getRemark(report);

	return (
		<View className="gap-1.5">
			<View className="flex-row flex-wrap items-center justify-between gap-2">
				<Text variant="secondary" className="shrink">
					{dates} · {formatComparisonLabel(report)}
				</Text>
				{status === 'open' && <Badge icon="time-outline" label="In progress" />}
			</View>
			<Text variant="summary" role="heading">
				{summary}
			</Text>
			{remark && <Text className="text-muted-foreground">{remark}</Text>}
		</View>
	);
}
