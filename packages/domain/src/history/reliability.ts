import type { SessionState, SignupState } from '../sessions/schemas';
import type { Reliability, SessionOutcome } from './schemas';

export const RELIABILITY_WINDOW = 20;
export const RELIABILITY_MIN_SESSIONS = 3;
export const COUNTED_OUTCOMES: SessionOutcome[] = ['attended', 'noShow', 'lateDrop'];

function findSignupOutcome(signup: SignupState): SessionOutcome | undefined {
  if (signup.status === 'confirmed') return 'attended';
  if (signup.status === 'noShow') return signup.offeredAt ? 'lateDrop' : 'noShow';
  return signup.isReplaced ? 'replaced' : undefined;
}

/** The outcome of a finished session by user id. Standby players and free drops have none. */
export function getSessionOutcomes(session: SessionState): Map<string, SessionOutcome> {
  const outcomes = new Map<string, SessionOutcome>();
  for (const signup of session.signups) {
    const outcome = findSignupOutcome(signup);
    if (!outcome) continue;
    outcomes.set(signup.userId, outcome);
    if (signup.sponsorId && !outcomes.has(signup.sponsorId)) {
      outcomes.set(signup.sponsorId, 'sponsored');
    }
  }
  return outcomes;
}

/** `outcomes` are one person's, newest first. */
export function computeReliability(outcomes: SessionOutcome[]): Reliability {
  const counted = outcomes
    .filter((outcome) => COUNTED_OUTCOMES.includes(outcome))
    .slice(0, RELIABILITY_WINDOW);
  const sessionCount = counted.length;
  const attendedCount = counted.filter((outcome) => outcome === 'attended').length;
  const hasScore = sessionCount >= RELIABILITY_MIN_SESSIONS;
  const percent = hasScore ? Math.round((attendedCount * 100) / sessionCount) : null;
  return { percent, attendedCount, sessionCount };
}
