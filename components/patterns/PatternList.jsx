import { router } from 'expo-router';
import { useState } from 'react';

import PatternCard from '@/components/patterns/PatternCard';
import PendingPatternCard from '@/components/patterns/PendingPatternCard';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SectionFootnote } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabListScreen } from '@/components/ui/tab-screen';
import { useDateFormats } from '@/hooks/useDateFormats';
import { listDateLabels } from '@/lib/patterns/dateLabels';
import { PATTERN_RANGES } from '@/lib/patterns/ranges';
import { MIN_PATTERN_WEEK_COUNT } from '@/lib/patterns/trend';
import { useGetPatternsQuery } from '@/store/patternsApi';

const RANGE_OPTIONS = Object.entries(PATTERN_RANGES).map(([value, { label }]) => ({
	value,
	label,
}));

function renderEmptyState() {
	return (
		<EmptyState
			icon="analytics-outline"
			title="No patterns yet"
			message={`A pattern appears after ${MIN_PATTERN_WEEK_COUNT} weeks of health data or check-ins.`}
			action={{ label: 'Check in', onPress: () => router.push('/check-in') }}
		/>
	);
}

function ChartFootnote() {
	return (
		<SectionFootnote className="pt-3">
			The dashed line is the trend. It counts as rising or falling when it moves by at least 10% of
			your average. A gap is a week without comparable data.
		</SectionFootnote>
	);
}

export default function PatternList() {
	const [rangeId, setRangeId] = useState('halfYear');
	const dateFormats = useDateFormats();
	const rangeQuery = useGetPatternsQuery(rangeId);
	// `data` would show the previous range's charts under the newly selected range.
	const query = { ...rangeQuery, data: rangeQuery.currentData };
	const patterns = query.data && !query.error ? query.data.patterns : [];

	function renderPattern({ item: pattern }) {
		if (pattern.trend === null) {
			return <PendingPatternCard pattern={pattern} onSelectRange={setRangeId} />;
		}
		const { firstWeekId, moments } = query.data;
		const dateLabels = listDateLabels(firstWeekId, pattern.values.length, dateFormats);
		return <PatternCard pattern={pattern} moments={moments} dateLabels={dateLabels} />;
	}

	return (
		<TabListScreen
			title="Patterns"
			header={
				query.data !== null && (
					<SegmentedControl
						label="Range"
						options={RANGE_OPTIONS}
						value={rangeId}
						onChange={setRangeId}
					/>
				)
			}
			data={patterns}
			keyExtractor={({ subject }) => subject}
			renderItem={renderPattern}
			initialNumToRender={4}
			maxToRenderPerBatch={2}
			windowSize={5}
			ListEmptyComponent={
				<QueryState query={query} errorTitle="Patterns could not be loaded">
					{renderEmptyState}
				</QueryState>
			}
			ListFooterComponent={patterns.some(({ trend }) => trend !== null) ? ChartFootnote : null}
		/>
	);
}
