import { z } from 'zod';
import { idSchema } from '../api/schemas';

export const DRAW_ROUNDS = [1, 2] as const;

export const drawRoundSchema = z.literal(DRAW_ROUNDS);

/** A team is short of a player while a slot that someone left is vacant. */
const teamSchema = z.array(idSchema).max(2);

export const drawSchema = z.object({
  sessionId: idSchema,
  round: drawRoundSchema,
  /** Changes with every change of the draw. A swap must name the current one. */
  version: idSchema,
  /** `court` is the club's own number. */
  courts: z.array(z.object({ court: z.int(), teamA: teamSchema, teamB: teamSchema })),
  /** The players who rotate in. */
  resting: z.array(idSchema),
  hasSwaps: z.boolean(),
  canUndoSwap: z.boolean(),
});

export const drawSwapSchema = z.tuple([idSchema, idSchema]);

export type DrawRound = z.output<typeof drawRoundSchema>;
export type Draw = z.output<typeof drawSchema>;
export type DrawSwap = z.output<typeof drawSwapSchema>;
