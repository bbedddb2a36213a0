import { addMinutesTo, getMinutesBetween, isBefore, type Instant } from '../common';
import type { SessionChanges } from '../sessions/commands/types';
import type { SessionState } from '../sessions/schemas';
import { normalizeRules } from './compareRules';
import type { Rules } from './schemas';

/**
 * The changes that put an open session under `rules`. Its cut-off follows the new `cutoffHours`,
 * unless an admin chose it or the new one has already passed.
 */
export function getRulesChanges(
  session: Pick<SessionState, 'start' | 'cutoff' | 'rules'>,
  rules: Rules,
  now: Instant,
): SessionChanges {
  const hasDefaultCutoff =
    getMinutesBetween(session.cutoff, session.start) === session.rules.cutoffHours * 60;
  const newCutoff = addMinutesTo(session.start, -rules.cutoffHours * 60);
  const cutoff = hasDefaultCutoff && isBefore(now, newCutoff) ? newCutoff : session.cutoff;
  return { rules: normalizeRules(rules), cutoff };
}
