import { isExpectedToAttend } from '../attendance';
import { getCapacity, getPlaceHolders } from '../places';
import type { AttendanceMark, SignupState } from '../schemas';
import { hasStarted, isFinished, isValidCheckInTime } from '../timing';
import { recordCheckIn, trackAttendance } from './arrivalCommands';
import { NO_OFFER, confirmSignup, ensureSignup, unlistSignup } from './signupChanges';
import type { HandlerResult, SessionCommandOf, SessionDraft } from './types';

function applyMark(draft: SessionDraft, signup: SignupState, mark: AttendanceMark): void {
  if (mark.attendance === 'present') {
    if (signup.status !== 'confirmed') confirmSignup(draft, signup);
    const checkInAt = mark.checkInAt ?? signup.checkInAt ?? draft.session.start;
    if (checkInAt !== signup.checkInAt) recordCheckIn(draft, signup, checkInAt, 'admin');
  } else if (mark.attendance === 'noShow') {
    if (signup.claimedCheckInAt)
      draft.events.push({ type: 'checkInRefused', userId: signup.userId });
    unlistSignup(signup, 'noShow');
  } else {
    unlistSignup(signup, 'dropped');
    Object.assign(signup, NO_OFFER);
  }
}

function applyMarks(draft: SessionDraft, marks: AttendanceMark[]): HandlerResult {
  for (const mark of marks) {
    const signup = ensureSignup(draft, mark.userId);
    if (mark.checkInAt && !isValidCheckInTime(draft.session, mark.checkInAt, draft.now)) {
      return { code: 'check_in_time_invalid' };
    }
    // A player who held no place cannot be fined for staying away.
    if (mark.attendance === 'noShow' && !isExpectedToAttend(signup)) {
      return { code: 'not_confirmed' };
    }
    trackAttendance(draft, signup, () => applyMark(draft, signup, mark));
  }
  const attendees = getPlaceHolders(draft.session).filter((signup) => signup.checkInAt);
  if (attendees.length > getCapacity(draft.session)) return { code: 'no_free_place' };
}

/** Makes every place holder without a check-in a no-show and marks the session played. */
export function closeSession({ session, events }: SessionDraft, isAutomatic: boolean): void {
  for (const signup of getPlaceHolders(session)) {
    if (!signup.checkInAt) unlistSignup(signup, 'noShow');
  }
  session.state = 'played';
  session.isRollCallDue = false;
  events.push({ type: 'finished', isAutomatic });
}

export function finishSession(
  draft: SessionDraft,
  { marks }: SessionCommandOf<'finish'>,
): HandlerResult {
  if (!hasStarted(draft.session, draft.now)) return { code: 'session_not_started' };
  const refusal = applyMarks(draft, marks);
  if (refusal) return refusal;
  closeSession(draft, false);
}

export function correctSession(
  draft: SessionDraft,
  { marks, courtCostFils }: SessionCommandOf<'correct'>,
): HandlerResult {
  const { session, events } = draft;
  if (!isFinished(session)) return { code: 'session_not_finished' };
  if (courtCostFils !== undefined && courtCostFils !== session.courtCostFils) {
    const before = { courtCostFils: session.courtCostFils };
    events.push({ type: 'updated', before, after: { courtCostFils } });
    session.courtCostFils = courtCostFils;
  }
  events.push({ type: 'corrected' });
  return applyMarks(draft, marks);
}
