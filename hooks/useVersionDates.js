import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { isYearRequired } from '@/lib/changelogRows';

/** Returns the date range of a version, with the year once it would be ambiguous without. */
export function useVersionDates({ weekId, startDate, endDate }) {
	const { clock } = useDependencies();
	const { formatWeekRange } = useDateFormats();
	return formatWeekRange(startDate, endDate, { withYear: isYearRequired(weekId, clock.getNow()) });
}
