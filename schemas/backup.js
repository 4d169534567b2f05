import { z } from 'zod/v3';

import { AREAS, METRICS, SUBJECTS } from '@/constants/subjects';
import { isWeekId } from '@/lib/weeks';
import { goalSchema } from '@/schemas/goal';
import { momentSchema } from '@/schemas/moment';
import { noteSchema } from '@/schemas/note';
import { settingsSchema } from '@/schemas/settings';
import { timestampSchema } from '@/schemas/timestamp';

export const BACKUP_FORMAT = 'weekdiff-backup';
export const BACKUP_FORMAT_VERSION = 1;

/** Far above any real value, because whatever a health store once returned must restore. */
const MAX_DAILY_VALUE = 1e9;

const weekSchema = z.object({
	id: z.string().refine(isWeekId),
	status: z.enum(['open', 'closed']),
});

function hasValidSleepBasis(sample) {
	const isRequired =
		sample.metric === 'sleep_minutes' && sample.dailyValues.some((value) => value !== null);
	return isRequired === (sample.sleepBasis !== null);
}

/** For steps and sleep, a day without data is null and never 0. */
function hasValidZeros({ metric, dailyValues }) {
	return SUBJECTS[metric].aggregation === 'total' || !dailyValues.includes(0);
}

const sampleSchema = z
	.object({
		weekId: z.string(),
		metric: z.enum(METRICS),
		dailyValues: z.number().min(0).max(MAX_DAILY_VALUE).nullable().array().length(7),
		sleepBasis: z.enum(['asleep', 'in_bed']).nullable(),
		fetchedAt: timestampSchema,
	})
	.refine(hasValidZeros, { path: ['dailyValues'] })
	.refine(hasValidSleepBasis, { path: ['sleepBasis'] });

const answerSchema = z
	.object({
		weekId: z.string(),
		area: z.enum(AREAS),
		value: z.number().int().min(1).max(5).nullable(),
		notApplicable: z.boolean(),
		answeredAt: timestampSchema,
	})
	.refine(({ value, notApplicable }) => notApplicable === (value === null), { path: ['value'] });

const storedNoteSchema = noteSchema
	.extend({ weekId: z.string(), updatedAt: timestampSchema })
	.refine(({ text }) => text !== '', { path: ['text'] });

/** The part of a backup that is validated first, because it bounds the work on the rest. */
export const backupHeaderSchema = z.object({
	formatVersion: z.literal(BACKUP_FORMAT_VERSION),
	createdAt: timestampSchema,
	weeks: weekSchema.array(),
});

export const backupContentsSchema = z.object({
	samples: sampleSchema.array(),
	answers: answerSchema.array(),
	notes: storedNoteSchema.array(),
	goals: goalSchema.extend({ createdAt: timestampSchema }).array(),
	moments: momentSchema.extend({ createdAt: timestampSchema }).array(),
	settings: settingsSchema,
});
