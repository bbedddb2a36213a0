import { getEarlier, isAtOrAfter, type Instant } from '../../common';
import { getOffers, getPlaceHolders } from '../places';
import type { SessionState } from '../schemas';
import { getFinishDeadline, hasStarted, isActive, isPastCutoff } from '../timing';
import { closeSession } from './finishCommands';
import { unlistSignup } from './signupChanges';
import type { SessionDraft } from './types';

/** Attendance is known once someone checked in and nobody who needs a roll-call is unmarked. */
function isAttendanceKnown(session: SessionState): boolean {
  const holders = getPlaceHolders(session);
  return (
    holders.some((signup) => signup.checkInAt) &&
    holders.every((signup) => signup.checkInAt || !signup.needsRollCall)
  );
}

/** Applies every change that the passing of time has made due. Repeating it changes nothing. */
export function applyDueTransitions(draft: SessionDraft): void {
  const { session, events, now } = draft;
  if (!isActive(session)) return;

  if (session.opensAt && isAtOrAfter(now, session.opensAt)) {
    session.opensAt = null;
    events.push({ type: 'opened' });
  }
  if (session.state === 'open' && isPastCutoff(session, now)) {
    session.state = 'locked';
    events.push({ type: 'locked' });
  }
  if (hasStarted(session, now)) {
    for (const offer of getOffers(session)) {
      unlistSignup(offer, 'noShow');
      events.push({ type: 'offerExpired', userId: offer.userId });
    }
  }
  if (!session.isRollCallDue && isAtOrAfter(now, getFinishDeadline(session))) {
    if (isAttendanceKnown(session)) {
      closeSession(draft, true);
    } else {
      session.isRollCallDue = true;
      events.push({ type: 'rollCallDue' });
    }
  }
}

/** The next instant at which `applyDueTransitions` has work to do, or null if it never will. */
export function getNextTransitionAt(session: SessionState): Instant | null {
  if (!isActive(session) || session.isRollCallDue) return null;
  const dueInstants = [getFinishDeadline(session)];
  if (session.opensAt) dueInstants.push(session.opensAt);
  if (session.state === 'open') dueInstants.push(session.cutoff);
  if (getOffers(session).length > 0) dueInstants.push(session.start);
  return dueInstants.reduce(getEarlier);
}
