import { z } from 'zod/v3';

import { countCharacters } from '@/lib/characters';

export const MAX_NOTE_LENGTH = 500;

/** An empty `text` removes the note. */
export const noteSchema = z.object({
	text: z
		.string()
		.trim()
		.refine(
			(text) => countCharacters(text) <= MAX_NOTE_LENGTH,
			`Use ${MAX_NOTE_LENGTH} characters or fewer.`,
		),
});
