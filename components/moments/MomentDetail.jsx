import { router } from 'expo-router';
import { View } from 'react-native';

import DeleteItemButton from '@/components/DeleteItemButton';
import DeleteMomentDialog from '@/components/moments/DeleteMomentDialog';
import MomentDateLabel from '@/components/moments/MomentDateLabel';
import MomentFindings from '@/components/moments/MomentFindings';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDateFormats } from '@/hooks/useDateFormats';
import { MIN_PERIOD_VALUE_COUNT } from '@/lib/beforeAfter';
import { formatElapsedWeeks, getMomentDates } from '@/lib/momentComparison';

function MomentHeading({ moment }) {
	const { state, afterWeekCount } = moment.comparison;
	const afterPeriod = state === 'partial' ? formatElapsedWeeks(afterWeekCount) : '4 weeks after';

	return (
		<View className="mb-2 gap-1.5">
			<MomentDateLabel moment={moment} />
			<Text variant="display" role="heading">
				{moment.title}
			</Text>
			{state !== 'waiting' && (
				<Text variant="secondary">4 weeks before, against {afterPeriod}.</Text>
			)}
		</View>
	);
}

function ComparisonResult({ comparison, firstComparisonDate }) {
	const { formatDate } = useDateFormats();
	const { state, afterWeekCount, isBeforePeriodInsufficient, findings } = comparison;
	const message = isBeforePeriodInsufficient
		? 'The 4 weeks before this moment have too little data for a comparison.'
		: `The first comparison arrives on ${formatDate(firstComparisonDate)}, after this moment’s week and the next have ended.`;

	if (state === 'waiting') {
		return (
			<Card variant="missing" className="p-0">
				<EmptyState
					icon="hourglass-outline"
					title="Waiting for data"
					message={message}
					className="py-7"
				/>
			</Card>
		);
	}
	return (
		<>
			{afterWeekCount < MIN_PERIOD_VALUE_COUNT && (
				<Banner icon="hourglass-outline" message={message} />
			)}
			<MomentFindings findings={findings} />
		</>
	);
}

function ComparedWeeks({ moment, dates }) {
	const { formatWeekRange } = useDateFormats();
	const formatPeriod = ({ startDate, endDate }) =>
		formatWeekRange(startDate, endDate, { withYear: true });
	const hasReport = moment.versionNumber !== null && moment.comparison.state !== 'waiting';

	return (
		<>
			<SectionHeading title="Weeks compared" />
			<ListGroup>
				<ListRow label="Before" value={formatPeriod(dates.before)} />
				<ListRow label="After" value={formatPeriod(dates.after)} />
				{hasReport && (
					<ListRow
						label="That week’s report"
						value={`Version ${moment.versionNumber}`}
						onPress={() => router.push(`/report/${moment.weekId}`)}
					/>
				)}
			</ListGroup>
		</>
	);
}

export default function MomentDetail({ moment }) {
	const closeScreen = useCloseScreen();
	const dates = getMomentDates(moment.weekId);

	return (
		<>
			<MomentHeading moment={moment} />
			<ComparisonResult
				comparison={moment.comparison}
				firstComparisonDate={dates.firstComparisonDate}
			/>
			<ComparedWeeks moment={moment} dates={dates} />
			<DeleteItemButton
				label="Delete moment"
				DialogComponent={DeleteMomentDialog}
				moment={moment}
				onDeleted={closeScreen}
			/>
		</>
	);
}
