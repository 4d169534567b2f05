import { z } from 'zod/v3';

import { countCharacters } from '@/lib/characters';

export const MAX_TITLE_LENGTH = 60;

export const momentSchema = z.object({
	title: z
		.string()
		.trim()
		.min(1, 'Give this moment a title.')
		.refine(
			(title) => countCharacters(title) <= MAX_TITLE_LENGTH,
			`Use ${MAX_TITLE_LENGTH} characters or fewer.`,
		),
	date: z.string().date('Choose a date.'),
});
