import { z } from 'zod/v3';

import { timestampSchema } from '@/schemas/timestamp';

export const onboardingSchema = z.object({
	isOnboarded: z.boolean(),
	isCheckInSetupOffered: z.boolean(),
});

export const entitlementSchema = z.object({
	isPaid: z.boolean(),
	plan: z.enum(['monthly', 'yearly']).nullable(),
	expiresAt: timestampSchema.nullable(),
	checkedAt: timestampSchema.nullable(),
});
