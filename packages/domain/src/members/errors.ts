import type { ErrorMap } from '../api/definitions';

export const memberErrors = {
  owner_must_hand_over: {
    status: 409,
    message: 'The owner must hand the group over before leaving it.',
  },
  owner_protected: { status: 409, message: "The group's owner cannot be removed or demoted." },
  cannot_remove_self: { status: 409, message: 'userId is the caller; use leave instead.' },
  account_required: { status: 409, message: 'userId is a name-only player, not an account.' },
} satisfies ErrorMap;
