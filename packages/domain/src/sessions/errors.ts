import type { ErrorMap } from '../api/definitions';

export const sessionErrors = {
  cutoff_after_start: { status: 400, message: 'cutoff is later than start.' },
  end_in_past: { status: 400, message: 'start plus durationMin is in the past.' },
  check_in_time_invalid: {
    status: 400,
    message: 'checkInAt is in the future or outside the check-in window.',
  },
  session_cancelled: { status: 409, message: 'The session is cancelled.' },
  session_finished: { status: 409, message: 'The session is finished.' },
  session_not_finished: { status: 409, message: 'The session is not finished.' },
  session_not_started: { status: 409, message: 'The session has not started.' },
  session_ended: { status: 409, message: 'The session has ended.' },
  session_full: { status: 409, message: 'The session is full; the player is on standby.' },
  signup_not_open: { status: 409, message: 'Sign-up for the session has not opened.' },
  standby_full: { status: 409, message: 'The standby list has reached its limit.' },
  no_free_place: { status: 409, message: 'Every place in the session is taken.' },
  not_signed_up: { status: 409, message: 'The player has no active signup in the session.' },
  still_signed_up: { status: 409, message: 'The caller or a guest of theirs is on the list.' },
  not_confirmed: { status: 409, message: "The player's signup is not confirmed." },
  already_checked_in: {
    status: 409,
    message: 'The player checked in to a session that has started.',
  },
  cutoff_not_reached: {
    status: 409,
    message: 'A place is offered only after the cutoff; use drop.',
  },
  offer_unavailable: { status: 409, message: 'No offer is open to the player.' },
  offer_closed: { status: 409, message: "The player's offer was taken or has expired." },
  check_in_not_open: { status: 409, message: 'The check-in window has not opened.' },
  check_in_closed: { status: 409, message: 'The check-in window has closed.' },
  guests_not_allowed: { status: 409, message: "The session's rules have allowGuests off." },
} satisfies ErrorMap;
