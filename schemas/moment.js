import { z } from 'zod/v3';

import { countCharacters } from '@/lib/characters';

export const MAX_TITLE_LENGTH = 60;

// Week ids need a four-digit year.
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

export const momentSchema = z.object({
	title: z
		.string()
		.trim()
		.min(1, 'Give this moment a title.')
		.refine(
			(title) => countCharacters(title) <= MAX_TITLE_LENGTH,
			`Use ${MAX_TITLE_LENGTH} characters or fewer.`,
		),
	date: z
		.string()
		.date('Choose a date.')
		.refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'Choose a year from 1900 to 2199.'),
});
