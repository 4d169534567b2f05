import WeeklyLineChart from '@/components/charts/WeeklyLineChart';
import StatRow from '@/components/StatRow';
import DetailCard from '@/components/subjectDetail/DetailCard';
import { createWeeklySeries } from '@/lib/findings/weeklySeries';
import { formatSubjectValue } from '@/lib/subjectFormats';

const CHART_HEIGHT = 96;

function listRangeStats({ subject, usualRange, baseline }) {
	return [
		{ label: 'Lower limit', value: formatSubjectValue(subject, usualRange.min) },
		{ label: 'Baseline', value: formatSubjectValue(subject, baseline) },
		{ label: 'Upper limit', value: formatSubjectValue(subject, usualRange.max) },
	];
}

export default function BaselineWeeksCard({ finding, version }) {
	const series = createWeeklySeries(finding, version.weekId);
	if (series === null) {
		return null;
	}
	const versions = `v${version.versionNumber - series.lastWeekIndex} – v${version.versionNumber}`;

	return (
		<DetailCard
			title={finding.usualRange ? 'Against your usual range' : 'Week by week'}
			caption={finding.baselineSleepBasis === 'in_bed' ? `In bed, ${versions}` : versions}
		>
			<WeeklyLineChart subject={finding.subject} series={series} height={CHART_HEIGHT} hasPoints />
			{finding.usualRange && <StatRow stats={listRangeStats(finding)} />}
		</DetailCard>
	);
}
