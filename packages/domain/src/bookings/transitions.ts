import { toRefusal, type Decision } from '../api/refusal';
import type { CourtSlot } from '../availability/schemas';
import { addMinutesTo, getEarlier, isAtOrAfter, toSuccess, type Instant } from '../common';
import type { BookingEvent, BookingState } from './schemas';

const SUGGESTION_HOLD_MIN = 24 * 60;

type RequestState = BookingState['state'];
type RequestedCourts = Pick<BookingState, 'start' | 'durationMin' | 'courts'>;

export type BookingChange =
  | { kind: 'confirmed' | 'suggested' | 'moved'; slot: CourtSlot }
  | { kind: 'declined' | 'cancelled'; reason: string }
  | { kind: 'changed'; session: RequestedCourts }
  | { kind: 'accepted' | 'refused' | 'expired' | 'withdrawn' | 'sessionCancelled' };

export const UNANSWERED_REQUEST_STATES: RequestState[] = ['pending', 'suggested'];
export const BOOKED_REQUEST_STATES: RequestState[] = ['confirmed', 'moved'];
export const ACTIVE_REQUEST_STATES = [...UNANSWERED_REQUEST_STATES, ...BOOKED_REQUEST_STATES];

/** Unlike a withdrawal, these end the session too. */
export const CANCELLATION_EVENTS: BookingState['lastEvent'][] = ['cancelled', 'sessionCancelled'];

const TRANSITIONS: Record<BookingChange['kind'], { from: RequestState[]; to: RequestState }> = {
  confirmed: { from: UNANSWERED_REQUEST_STATES, to: 'confirmed' },
  suggested: { from: UNANSWERED_REQUEST_STATES, to: 'suggested' },
  declined: { from: UNANSWERED_REQUEST_STATES, to: 'declined' },
  accepted: { from: ['suggested'], to: 'confirmed' },
  refused: { from: ['suggested'], to: 'pending' },
  expired: { from: ['suggested'], to: 'pending' },
  moved: { from: BOOKED_REQUEST_STATES, to: 'moved' },
  cancelled: { from: BOOKED_REQUEST_STATES, to: 'cancelled' },
  changed: { from: ACTIVE_REQUEST_STATES, to: 'pending' },
  withdrawn: { from: ACTIVE_REQUEST_STATES, to: 'cancelled' },
  sessionCancelled: { from: ACTIVE_REQUEST_STATES, to: 'cancelled' },
};

const NO_ANSWER = {
  courtNumbers: [],
  priceFils: null,
  suggestedStart: null,
  holdExpiresAt: null,
  reason: '',
} satisfies Partial<BookingState>;

export function isBooked({ state }: Pick<BookingState, 'state'>): boolean {
  return BOOKED_REQUEST_STATES.includes(state);
}

export function isActiveRequest({ state }: Pick<BookingState, 'state'>): boolean {
  return ACTIVE_REQUEST_STATES.includes(state);
}

export function isCancelledBooking({ lastEvent }: Pick<BookingState, 'lastEvent'>): boolean {
  return CANCELLATION_EVENTS.includes(lastEvent);
}

export function isHoldExpired({ holdExpiresAt }: BookingState, now: Instant): boolean {
  return holdExpiresAt !== null && isAtOrAfter(now, holdExpiresAt);
}

export function createBookingState({ start, durationMin, courts }: RequestedCourts): BookingState {
  return { ...NO_ANSWER, start, durationMin, courts, state: 'pending', lastEvent: 'requested' };
}

/** The terms that `change` sets or keeps. Every other part of the club's answer is cleared. */
function getNextTerms(
  booking: BookingState,
  change: BookingChange,
  now: Instant,
): Partial<BookingState> {
  switch (change.kind) {
    case 'confirmed':
      return { courtNumbers: change.slot.courtNumbers, priceFils: change.slot.priceFils };
    case 'suggested': {
      const { start, courtNumbers, priceFils } = change.slot;
      const holdExpiresAt = getEarlier(addMinutesTo(now, SUGGESTION_HOLD_MIN), start);
      return { suggestedStart: start, holdExpiresAt, courtNumbers, priceFils };
    }
    case 'accepted': {
      const { start, suggestedStart, courtNumbers, priceFils } = booking;
      return { start: suggestedStart ?? start, courtNumbers, priceFils };
    }
    case 'moved': {
      const { start, courtNumbers } = change.slot;
      return { start, courtNumbers, priceFils: booking.priceFils };
    }
    case 'changed':
      return createBookingState(change.session);
    case 'declined':
    case 'cancelled':
      return { reason: change.reason };
    default:
      return {};
  }
}

export function applyBookingChange(
  booking: BookingState,
  change: BookingChange,
  now: Instant,
): Decision<BookingState> {
  const { from, to } = TRANSITIONS[change.kind];
  if (!from.includes(booking.state)) return toRefusal('request_state_changed');
  if (change.kind === 'accepted' && isHoldExpired(booking, now)) return toRefusal('hold_expired');
  if ('slot' in change) {
    const { start, courtNumbers } = change.slot;
    const isSameStart = start === booking.start;
    const areSameCourts = courtNumbers.join() === booking.courtNumbers.join();
    if (!isSameStart && isAtOrAfter(now, start)) return toRefusal('slot_in_past');
    if (change.kind === 'suggested' && isSameStart) return toRefusal('slot_unchanged');
    if (change.kind === 'moved' && isSameStart && areSameCourts) return toRefusal('slot_unchanged');
  }
  return toSuccess({
    ...createBookingState(booking),
    ...getNextTerms(booking, change, now),
    state: to,
    lastEvent: change.kind,
  });
}

/** The change that makes `booking` consistent with its session; null if it already is. */
export function reconcileBooking(
  booking: RequestedCourts & { clubId: string },
  session: RequestedCourts & { clubId: string; state: string },
): BookingChange | null {
  if (session.state === 'cancelled') return { kind: 'sessionCancelled' };
  if (session.clubId !== booking.clubId) return { kind: 'withdrawn' };
  const isSame =
    session.start === booking.start &&
    session.durationMin === booking.durationMin &&
    session.courts === booking.courts;
  return isSame ? null : { kind: 'changed', session };
}

/** Describes the change that led to `booking`. For a suggestion, `start` is the suggested one. */
export function toBookingEvent(booking: BookingState): BookingEvent {
  const { lastEvent, start, suggestedStart, durationMin, courts, courtNumbers, priceFils } =
    booking;
  return {
    kind: lastEvent,
    start: suggestedStart ?? start,
    durationMin,
    courts,
    courtNumbers,
    priceFils,
  };
}
