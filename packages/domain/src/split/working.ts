import { z } from 'zod';

/** Null where the caller may not know whose line it is. */
const userId = z.string().nullable();
const fils = z.int();

/** One step of a split, stored as data and worded by the app. */
export const workingStepSchema = z.discriminatedUnion('step', [
  z.object({ step: z.literal('cost'), costFils: fils }),
  z.object({
    step: z.literal('lateFee'),
    userId,
    minutesLate: z.int(),
    afterMin: z.int(),
    feeFils: fils,
  }),
  z.object({ step: z.literal('noShowFee'), userId, feeFils: fils }),
  z.object({ step: z.literal('feesCapped'), feesFils: fils, costFils: fils }),
  z.object({
    step: z.literal('feeReduced'),
    userId,
    kind: z.enum(['late', 'noShow']),
    fromFils: fils,
    toFils: fils,
  }),
  z.object({ step: z.literal('remainder'), costFils: fils, feesFils: fils, remainderFils: fils }),
  z.object({
    step: z.literal('equalShare'),
    remainderFils: fils,
    playerCount: z.int(),
    shareFils: fils,
  }),
  z.object({ step: z.literal('oddFils'), count: z.int(), userIds: z.array(z.string()) }),
  z.object({ step: z.literal('uncovered'), uncoveredFils: fils }),
]);

export type WorkingStep = z.output<typeof workingStepSchema>;

/** Keeps every step, and removes the ids of everyone outside `visibleUserIds`. */
export function redactWorking(working: WorkingStep[], visibleUserIds: string[]): WorkingStep[] {
  const isVisible = (id: string | null): boolean => id !== null && visibleUserIds.includes(id);
  return working.map((step) => {
    if (step.step === 'oddFils') return { ...step, userIds: step.userIds.filter(isVisible) };
    return 'userId' in step && !isVisible(step.userId) ? { ...step, userId: null } : step;
  });
}
