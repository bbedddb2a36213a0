import type { ErrorMap } from '../api/definitions';

export const nameOnlyPlayerErrors = {
  merge_clash: {
    status: 409,
    message: 'The name-only player and the account both have a result or a payment in one session.',
  },
} satisfies ErrorMap;
