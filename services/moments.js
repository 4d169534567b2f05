import {
	deleteMoment,
	findMoment,
	insertMoments,
	listLatestMoments,
	updateMoment,
} from '@/db/moments';
import { findWeek } from '@/db/weeks';
import { AppError } from '@/lib/errors';
import { compareAroundMoment } from '@/lib/momentComparison';
import { getWeekIdOfDate } from '@/lib/weeks';
import { momentSchema } from '@/schemas/moment';
import { loadOpenWeekId, loadPeriods } from '@/services/loadPeriods';

const PAGE_SIZE = 8;

async function requireMoment(connection, momentId) {
	const moment = await findMoment(connection, momentId);
	if (!moment) throw new AppError('not_found', `No moment has the id ${momentId}`);
	return moment;
}

/** `versionNumber` is null for a week before the first version or after the open week. */
async function addComparison(connection, moment, openWeekId) {
	const weekId = getWeekIdOfDate(moment.date);
	const week = await findWeek(connection, weekId);
	const periods = await loadPeriods(connection, { pivotWeekId: weekId, openWeekId });
	return {
		...moment,
		weekId,
		versionNumber: week?.versionNumber ?? null,
		comparison: compareAroundMoment(periods.history, periods.closedWeekIds),
	};
}

/** Returns one page of moments with their versions and comparisons, newest first. */
export function getMomentsPage({ database, clock }, pageIndex) {
	return database.runQueries(async (connection) => {
		const openWeekId = await loadOpenWeekId(connection, clock);
		const range = { limit: PAGE_SIZE + 1, offset: pageIndex * PAGE_SIZE };
		const moments = await listLatestMoments(connection, range);
		const rows = [];
		for (const moment of moments.slice(0, PAGE_SIZE)) {
			rows.push(await addComparison(connection, moment, openWeekId));
		}
		return { rows, hasNextPage: moments.length > PAGE_SIZE };
	});
}

/** Returns a moment with its version and comparison, or throws the error `not_found`. */
export function getMoment({ database, clock }, momentId) {
	return database.runQueries(async (connection) => {
		const moment = await requireMoment(connection, momentId);
		return addComparison(connection, moment, await loadOpenWeekId(connection, clock));
	});
}

/** Updates the moment `id` or, without one, adds a moment. Throws the error `not_found`. */
export function saveMoment({ database, clock }, { id, ...values }) {
	return database.runTransaction(async (connection) => {
		const { title, date } = momentSchema.parse(values);
		if (id === undefined) {
			await insertMoments(connection, [{ title, date, createdAt: clock.getNow().toISOString() }]);
		} else {
			await requireMoment(connection, id);
			await updateMoment(connection, { id, title, date });
		}
	});
}

export function removeMoment({ database }, momentId) {
	return database.runTransaction((connection) => deleteMoment(connection, momentId));
}
