import { toFailure, toSuccess, type GstTime, type Result } from '../common';
import type { InputErrorCode } from './errors';
import { normalizeDigits, normalizeLine } from './normalize';

const TIME_FORMAT = /^(\d{1,2}?)(?:[:.,h ]?([0-5]\d))? ?(am|pm)?$/;

/** Reads a time of day such as "19:30", "1930", "7.30", "7" or "7:30 pm". */
export function parseTime(text: string): Result<GstTime, InputErrorCode> {
  const match = TIME_FORMAT.exec(normalizeDigits(normalizeLine(text)).toLowerCase());
  if (!match) return toFailure('time_invalid');

  const [, hourText, minutes = '00', meridiem] = match;
  const typedHour = Number(hourText);
  if (typedHour > (meridiem ? 12 : 23)) return toFailure('time_invalid');
  const hour = meridiem ? (typedHour % 12) + (meridiem === 'pm' ? 12 : 0) : typedHour;
  return toSuccess(`${String(hour).padStart(2, '0')}:${minutes}`);
}
