import { z } from 'zod/v3';

import { SUBJECT_IDS } from '@/constants/subjects';

export const goalSchema = z.object({
	metric: z.enum(SUBJECT_IDS, { message: 'Choose what this goal is about.' }),
	direction: z.enum(['up', 'down', 'hold'], { message: 'Choose a direction.' }),
});
