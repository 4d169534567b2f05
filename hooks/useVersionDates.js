import { useDateFormats } from '@/hooks/useDateFormats';
import { useDependencies } from '@/hooks/useDependencies';
import { getWeekId, getWeekOffset } from '@/lib/weeks';

const MAX_WEEK_AGE_WITHOUT_YEAR = 26;

/** Returns the date range of a version, with the year once it is over half a year old. */
export function useVersionDates({ weekId, startDate, endDate }) {
	const { clock } = useDependencies();
	const { formatWeekRange } = useDateFormats();
	const weekAge = getWeekOffset(weekId, getWeekId(clock.getNow()));
	return formatWeekRange(startDate, endDate, { withYear: weekAge > MAX_WEEK_AGE_WITHOUT_YEAR });
}
