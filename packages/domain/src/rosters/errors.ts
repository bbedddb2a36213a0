import type { ErrorMap } from '../api/definitions';

export const rosterErrors = {
  roster_too_long: { status: 400, message: 'The pasted list has more characters than the limit.' },
  roster_too_many: { status: 400, message: 'The pasted list has more names than the limit.' },
  roster_duplicate: { status: 400, message: 'entries has the same userId more than once.' },
  roster_changed: { status: 409, message: "The session's list differs from reviewedList." },
} satisfies ErrorMap;
