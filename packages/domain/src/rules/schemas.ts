import { z } from 'zod';
import { reportAs } from '../api/issues';
import { filsSchema } from '../api/schemas';
import { LIMITS } from '../common';

export const MIN_PER_COURT = 2;
export const MAX_PER_COURT = 6;
const MAX_CUTOFF_HOURS = 14 * 24;

export const lateTierSchema = z.object({
  afterMin: z.int().min(1).max(LIMITS.maxDurationMin),
  feeFils: filsSchema,
});

export const rulesSchema = z.object({
  maxPerCourt: z.int().min(MIN_PER_COURT).max(MAX_PER_COURT),
  cutoffHours: z.int().min(0).max(MAX_CUTOFF_HOURS),
  lateTiers: z
    .array(lateTierSchema)
    .max(LIMITS.lateTiers)
    .refine(
      (tiers) => new Set(tiers.map((tier) => tier.afterMin)).size === tiers.length,
      reportAs('late_tier_duplicate'),
    ),
  noShowFeeFils: filsSchema,
  offerWaivesFee: z.boolean(),
  allowGuests: z.boolean(),
});

export type LateTier = z.output<typeof lateTierSchema>;
export type Rules = z.output<typeof rulesSchema>;
