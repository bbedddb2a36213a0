import type { ErrorMap } from '../api/definitions';

export const inviteErrors = {
  expiry_in_past: { status: 400, message: 'expiresAt is in the past.' },
  invite_invalid: { status: 410, message: 'Invite no longer valid' },
} satisfies ErrorMap;
