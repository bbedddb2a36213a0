import { LIMITS, addMinutesTo, getMinutesBetween, isBefore, type Instant } from '../common';
import { countFreePlaces } from './places';
import type { Session, SessionPlan, SessionState } from './schemas';
import { hasStarted, isActive, isPastCutoff, isSignupOpen } from './timing';

const MINUTES_PER_WEEK = 7 * 24 * 60;

/** Whether open sign-up has left places empty between the cut-off and the start. */
export function isShortAtCutoff(session: SessionState, now: Instant): boolean {
  return (
    isActive(session) &&
    isSignupOpen(session, now) &&
    isPastCutoff(session, now) &&
    !hasStarted(session, now) &&
    countFreePlaces(session) > 0
  );
}

/** The changes that give `session` this many `courts` at the same cost per court. */
export function getCourtChanges(
  session: SessionPlan,
  courts: number,
): Pick<SessionPlan, 'courts' | 'courtCostFils'> {
  const courtCostFils = Math.round((session.courtCostFils * courts) / session.courts);
  return { courts, courtCostFils: Math.min(courtCostFils, LIMITS.amountFils) };
}

/** Whether a connected club has confirmed the courts, which a change of plan would release. */
export function hasBookedCourts(session: Pick<Session, 'club' | 'courtNumbers'>): boolean {
  return session.club.bookingMode === 'app' && session.courtNumbers !== null;
}

/** How many place holders would lose their place with this many `courts`. */
export function countSurplusPlayers(session: SessionState, courts: number): number {
  return Math.max(0, -countFreePlaces({ ...session, courts }));
}

/** The fewest courts that hold `playerCount` players, up to a session's limit. */
export function countNeededCourts({ rules }: SessionState, playerCount: number): number {
  return Math.min(Math.ceil(playerCount / rules.maxPerCourt), LIMITS.sessionCourts);
}

/** The first start after `now` that is one or more whole weeks after the session's own. */
export function getRepeatStart(session: Pick<SessionPlan, 'start'>, now: Instant): Instant {
  const elapsedWeeks = Math.floor(getMinutesBetween(session.start, now) / MINUTES_PER_WEEK);
  return addMinutesTo(session.start, Math.max(1, elapsedWeeks + 1) * MINUTES_PER_WEEK);
}

/**
 * The minutes from cut-off to start that a repeat keeps. Null leaves the cut-off to the rules:
 * the session had a default one, or the same lead would lock the repeat at once.
 */
export function getRepeatCutoffLeadMin(session: SessionState, now: Instant): number | null {
  const leadMin = getMinutesBetween(session.cutoff, session.start);
  const isDefault = leadMin === 0 || leadMin === session.rules.cutoffHours * 60;
  const cutoff = addMinutesTo(getRepeatStart(session, now), -leadMin);
  return !isDefault && isBefore(now, cutoff) ? leadMin : null;
}
