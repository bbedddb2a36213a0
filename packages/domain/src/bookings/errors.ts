import type { ErrorMap } from '../api/definitions';

export const bookingErrors = {
  slot_in_past: { status: 400, message: 'start is in the past.' },
  slot_unchanged: { status: 400, message: 'The request already has this slot.' },
  club_not_connected: { status: 409, message: "The session's club books by message." },
  club_is_connected: { status: 409, message: "The session's club confirms its own bookings." },
  request_exists: { status: 409, message: 'The session already has an active court request.' },
  request_state_changed: { status: 409, message: "The request's state does not allow this call." },
  hold_expired: { status: 409, message: 'The hold on the suggested time has expired.' },
  cost_fixed_by_club: {
    status: 409,
    message: 'courtCostFils differs from the price that the club confirmed.',
  },
} satisfies ErrorMap;
