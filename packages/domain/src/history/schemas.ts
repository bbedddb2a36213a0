import { z } from 'zod';
import { sessionSumsSchema } from '../ledger/schemas';

/**
 * How a finished session went for one person. `lateDrop` is a drop after the cut-off that nobody
 * took, `replaced` is one that somebody took, and `sponsored` is a member who only sent a guest.
 */
const sessionOutcomeSchema = z.enum(['attended', 'noShow', 'lateDrop', 'replaced', 'sponsored']);

export const reliabilitySchema = z.object({
  /** Null while too few sessions count. */
  percent: z.int().nullable(),
  attendedCount: z.int(),
  sessionCount: z.int(),
});

export const pastSessionSchema = sessionSumsSchema.extend({ outcome: sessionOutcomeSchema });

export type SessionOutcome = z.output<typeof sessionOutcomeSchema>;
export type Reliability = z.output<typeof reliabilitySchema>;
export type PastSession = z.output<typeof pastSessionSchema>;
