import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** An ISO 8601 instant in UTC, as `Date.prototype.toISOString` writes it. */
export type Instant = string;

export function addMinutesTo(instant: Instant, minutes: number): Instant {
  return addMinutes(instant, minutes).toISOString();
}

/** Whole minutes from `from` to `to`, rounded down; negative when `to` is earlier. */
export function getMinutesBetween(from: Instant, to: Instant): number {
  return differenceInMinutes(to, from, { roundingMethod: 'floor' });
}

export function compareInstants(left: Instant, right: Instant): number {
  return Date.parse(left) - Date.parse(right);
}

export function isBefore(instant: Instant, boundary: Instant): boolean {
  return compareInstants(instant, boundary) < 0;
}

export function isAtOrAfter(instant: Instant, boundary: Instant): boolean {
  return !isBefore(instant, boundary);
}

export function getEarlier(left: Instant, right: Instant): Instant {
  return isBefore(left, right) ? left : right;
}

export function getLater(left: Instant, right: Instant): Instant {
  return isBefore(left, right) ? right : left;
}
