import type { ErrorMap } from '../api/definitions';

export const seriesErrors = {
  opens_after_start: { status: 400, message: 'Sign-up would open at or after the start.' },
  beyond_series_horizon: { status: 400, message: 'fromDate is more than 28 days ahead.' },
  series_ended: { status: 409, message: 'The series has ended.' },
} satisfies ErrorMap;
