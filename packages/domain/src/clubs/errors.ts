import type { ErrorMap } from '../api/definitions';

export const clubErrors = {
  phone_invalid: { status: 400, message: 'A phone number has 5 to 15 digits.' },
  weekday_required: { status: 400, message: 'weekdays is empty.' },
  last_staff_member: { status: 409, message: 'A club keeps at least one member of staff.' },
  court_in_use: { status: 409, message: 'A court numbered above courts has a future booking.' },
} satisfies ErrorMap;
