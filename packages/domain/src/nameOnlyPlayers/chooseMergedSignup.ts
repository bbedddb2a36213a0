import type { SignupState } from '../sessions/schemas';

const STATUSES_BY_PRECEDENCE: SignupState['status'][] = [
  'confirmed',
  'offered',
  'noShow',
  'standby',
  'dropped',
];

/** Of one person's two signups in a session, the one with the better place; `own` on a tie. */
export function chooseMergedSignup<Entry extends SignupState>(own: Entry, nameOnly: Entry): Entry {
  const order =
    STATUSES_BY_PRECEDENCE.indexOf(own.status) - STATUSES_BY_PRECEDENCE.indexOf(nameOnly.status) ||
    Number(own.checkInAt === null) - Number(nameOnly.checkInAt === null) ||
    own.position - nameOnly.position;
  return order <= 0 ? own : nameOnly;
}
