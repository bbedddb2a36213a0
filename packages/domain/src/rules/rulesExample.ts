import { createRange } from '../common';
import { splitCost, type CostSplit, type SplitPlayer } from '../split/splitCost';
import { normalizeRules } from './compareRules';
import type { Rules } from './schemas';

const EXAMPLE_COST_FILS = 30_000;
const DEFAULT_MINUTES_LATE = 10;

export interface RulesExample extends CostSplit {
  costFils: number;
  /** Their ids are "1", "2" and so on. */
  players: SplitPlayer[];
}

/** Splits one full court with a no-show, one player on time and the rest in rising late tiers. */
export function createRulesExample(rules: Rules): RulesExample {
  const tierMinutes = normalizeRules(rules).lateTiers.map((tier) => tier.afterMin);
  const lateMinutes = tierMinutes.length > 0 ? tierMinutes : [DEFAULT_MINUTES_LATE];
  const exceptions = [...lateMinutes.slice(0, Math.max(1, rules.maxPerCourt - 2)), null];
  const onTime = createRange(1, rules.maxPerCourt - exceptions.length).map(() => 0);
  const players = [...onTime, ...exceptions].map((minutesLate, index) => ({
    userId: String(index + 1),
    minutesLate,
  }));
  const costFils = EXAMPLE_COST_FILS;
  return { costFils, players, ...splitCost({ costFils, rules, players }) };
}
