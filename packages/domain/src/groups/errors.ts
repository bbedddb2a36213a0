import type { ErrorMap } from '../api/definitions';

export const groupErrors = {
  group_full: { status: 409, message: 'The group has reached its member limit.' },
} satisfies ErrorMap;
