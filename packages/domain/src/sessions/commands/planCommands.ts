import { addMinutesTo, getEarlier, getMinutesBetween, isBefore, type Instant } from '../../common';
import { getCapacity, getPlaceHolders, isListed } from '../places';
import type { SessionPlan, SessionState } from '../schemas';
import { paysNoShowFee } from '../sessionSplit';
import { hasEnded, isInCheckInWindow, isPastCutoff } from '../timing';
import { NO_CHECK_IN, NO_OFFER, unlistSignup } from './signupChanges';
import type { HandlerResult, SessionChanges, SessionCommandOf, SessionDraft } from './types';

type ChangeKey = keyof SessionChanges;

/** The checks on a session's times that creating and editing share. */
export function checkSchedule(
  plan: Pick<SessionPlan, 'start' | 'durationMin' | 'cutoff'>,
  now: Instant,
): HandlerResult {
  if (hasEnded(plan, now)) return { code: 'end_in_past' };
  if (isBefore(plan.start, plan.cutoff)) return { code: 'cutoff_after_start' };
}

function pickChanges(source: SessionChanges, keys: ChangeKey[]): SessionChanges {
  return Object.fromEntries(keys.map((key) => [key, source[key]]));
}

/** Adds what follows from `requested`: a move shifts the cut-off and the opening of sign-up. */
function addImpliedChanges(session: SessionState, requested: SessionChanges): SessionChanges {
  const { start = session.start, courts = session.courts, clubId = session.clubId } = requested;
  const shiftMin = getMinutesBetween(session.start, start);
  const keptCourtNumbers = session.courtNumbers?.slice(0, courts);
  const areCourtNumbersValid = clubId === session.clubId && keptCourtNumbers?.length === courts;
  const {
    cutoff = addMinutesTo(session.cutoff, shiftMin),
    opensAt = session.opensAt && addMinutesTo(session.opensAt, shiftMin),
    courtNumbers = areCourtNumbersValid ? keptCourtNumbers : null,
  } = requested;
  return { ...requested, cutoff, opensAt, courtNumbers };
}

function allowFreeDrops(session: SessionState): void {
  for (const signup of session.signups.filter(isListed)) signup.mayDropFree = true;
}

/** Turns every drop after the cut-off into a free one, whether its offer is open, taken or expired. */
function releaseLateDrops({ session, events }: SessionDraft): void {
  for (const signup of session.signups.filter(({ offeredAt }) => offeredAt)) {
    if (paysNoShowFee(session, signup)) events.push({ type: 'feeReleased', userId: signup.userId });
    if (signup.status !== 'standby') unlistSignup(signup, 'dropped');
    Object.assign(signup, NO_OFFER);
  }
}

/** After a move, a check-in is kept only if it fits the new plan, and never counts as late. */
function revalidateCheckIns(session: SessionState, isSameClub: boolean): void {
  for (const signup of session.signups) {
    if (signup.checkInAt && isSameClub && isInCheckInWindow(session, signup.checkInAt)) {
      signup.checkInAt = getEarlier(signup.checkInAt, session.start);
    } else {
      Object.assign(signup, NO_CHECK_IN);
    }
  }
}

/** Moves the last-confirmed players who no longer fit to the front of standby. */
function demoteSurplus({ session, events }: SessionDraft): void {
  const surplus = getPlaceHolders(session).slice(getCapacity(session));
  surplus.forEach((signup, index) => {
    const isLeaving = signup.status === 'offered';
    Object.assign(signup, NO_OFFER, NO_CHECK_IN);
    if (isLeaving) {
      unlistSignup(signup, 'dropped');
      events.push({ type: 'feeReleased', userId: signup.userId });
      return;
    }
    signup.status = 'standby';
    // Negative positions sort ahead of the queue until closePositionGaps renumbers it.
    signup.position = index - surplus.length;
    events.push({ type: 'demoted', userId: signup.userId });
  });
}

export function updateSession(
  draft: SessionDraft,
  command: SessionCommandOf<'update'>,
): HandlerResult {
  const { session, events, now } = draft;
  const target = addImpliedChanges(session, command.changes);
  const changedKeys = (Object.keys(target) as ChangeKey[]).filter(
    (key) =>
      target[key] !== undefined && JSON.stringify(target[key]) !== JSON.stringify(session[key]),
  );
  if (changedKeys.length === 0) return undefined;

  const previous = { ...session };
  const changes = pickChanges(target, changedKeys);
  Object.assign(session, changes);
  events.push({ type: 'updated', before: pickChanges(previous, changedKeys), after: changes });

  if (changes.start || changes.durationMin || changes.cutoff) {
    const refusal = checkSchedule(session, now);
    if (refusal) return refusal;
    session.isRollCallDue = false;
  }
  if (changes.start || changes.clubId) {
    releaseLateDrops(draft);
    allowFreeDrops(session);
    revalidateCheckIns(session, !changes.clubId);
    events.push({ type: 'moved', previousStart: previous.start });
  }
  if (isBefore(session.cutoff, previous.cutoff) && !isPastCutoff(previous, now)) {
    allowFreeDrops(session);
  }
  if (!isPastCutoff(session, now)) {
    session.state = 'open';
    releaseLateDrops(draft);
  }
  demoteSurplus(draft);
}

export function cancelSession({ session, events }: SessionDraft): HandlerResult {
  session.state = 'cancelled';
  session.isRollCallDue = false;
  events.push({ type: 'cancelled' });
  return undefined;
}
