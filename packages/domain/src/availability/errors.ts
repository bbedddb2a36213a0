import type { ErrorMap } from '../api/definitions';

export const availabilityErrors = {
  block_ends_before_start: { status: 400, message: 'The block does not end after its start.' },
  weekly_block_too_long: { status: 400, message: 'A weekly block lasts at most 24 hours.' },
  block_in_past: { status: 400, message: 'Every occurrence of the block is in the past.' },
  rate_scope_required: { status: 400, message: 'A rate needs groupId, hours or both.' },
  court_count_mismatch: {
    status: 400,
    message: 'courtNumbers does not have one distinct number for each court.',
  },
  block_collides: { status: 409, message: 'The block overlaps a booking or a held suggestion.' },
  club_closed: { status: 409, message: "The slot is outside the club's opening hours." },
  courts_unavailable: { status: 409, message: 'The courts are booked or blocked during the slot.' },
} satisfies ErrorMap;
