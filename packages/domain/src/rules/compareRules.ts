import type { Rules } from './schemas';

/** Keeps only the rules' own fields, in a fixed order, with the late tiers lowest first. */
export function normalizeRules(rules: Rules): Rules {
  const { maxPerCourt, cutoffHours, noShowFeeFils, offerWaivesFee, allowGuests } = rules;
  const lateTiers = rules.lateTiers
    .map(({ afterMin, feeFils }) => ({ afterMin, feeFils }))
    .sort((left, right) => left.afterMin - right.afterMin);
  return { maxPerCourt, cutoffHours, lateTiers, noShowFeeFils, offerWaivesFee, allowGuests };
}

export function areRulesEqual(left: Rules, right: Rules): boolean {
  return JSON.stringify(normalizeRules(left)) === JSON.stringify(normalizeRules(right));
}
