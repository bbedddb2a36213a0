import type { ErrorMap } from '../api/definitions';

export const inviteErrors = {
  invite_invalid: { status: 410, message: 'Invite no longer valid' },
} satisfies ErrorMap;
