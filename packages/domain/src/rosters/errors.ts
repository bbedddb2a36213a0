import type { ErrorMap } from '../api/definitions';

export const rosterErrors = {
  roster_duplicate: { status: 400, message: 'entries has the same userId more than once.' },
  roster_changed: { status: 409, message: "The session's list differs from reviewedList." },
} satisfies ErrorMap;
