import type { Rules } from './schemas';

export const RULES_TEMPLATE_NAMES = ['relaxed', 'standard', 'strict'] as const;

export type RulesTemplateName = (typeof RULES_TEMPLATE_NAMES)[number];

export const RULES_TEMPLATES: Record<RulesTemplateName, Rules> = {
  relaxed: {
    maxPerCourt: 4,
    cutoffHours: 4,
    lateTiers: [],
    noShowFeeFils: 2_500,
    offerWaivesFee: true,
    allowGuests: true,
  },
  standard: {
    maxPerCourt: 4,
    cutoffHours: 24,
    lateTiers: [
      { afterMin: 10, feeFils: 500 },
      { afterMin: 20, feeFils: 1_500 },
    ],
    noShowFeeFils: 5_000,
    offerWaivesFee: true,
    allowGuests: true,
  },
  strict: {
    maxPerCourt: 4,
    cutoffHours: 48,
    lateTiers: [
      { afterMin: 5, feeFils: 1_000 },
      { afterMin: 15, feeFils: 2_500 },
      { afterMin: 30, feeFils: 5_000 },
    ],
    noShowFeeFils: 10_000,
    offerWaivesFee: true,
    allowGuests: false,
  },
};

/** Takes each rule that `overrides` leaves out from the standard template. */
export function completeRules(overrides: Partial<Rules> = {}): Rules {
  return { ...RULES_TEMPLATES.standard, ...overrides };
}
