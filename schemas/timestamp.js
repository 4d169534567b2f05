import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

/** zod's own check accepts an offset that does not exist, such as `+01:99`. */
export const timestampSchema = z
	.string()
	.datetime({ offset: true })
	.refine((timestamp) => isValid(parseISO(timestamp)));
