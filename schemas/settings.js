import { z } from 'zod/v3';

import { APPEARANCES } from '@/constants/settings';
import { DAYS_PER_WEEK } from '@/lib/weeks';

/** `HH:mm`, from 00:00 to 23:59. */
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const settingsSchema = z.object({
	reminderDay: z.number().int().min(1).max(DAYS_PER_WEEK),
	reminderTime: z.string().regex(TIME_PATTERN),
	reminderNotify: z.boolean(),
	reportNotify: z.boolean(),
	appearance: z.enum(APPEARANCES),
});
