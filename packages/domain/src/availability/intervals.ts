import {
  addDaysTo,
  addMinutesTo,
  compareInstants,
  getLater,
  isAtOrAfter,
  isBefore,
  toGstDate,
  toInstant,
  type GstDate,
  type GstTime,
  type Instant,
} from '../common';

/** Includes `start` and excludes `end`, so back-to-back intervals do not overlap. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export function toInterval(slot: { start: Instant; durationMin: number }): Interval {
  return { start: slot.start, end: addMinutesTo(slot.start, slot.durationMin) };
}

/** The hours that begin on `date`. A `to` at or before `from` falls on the next day. */
export function getHoursInterval(date: GstDate, from: GstTime, to: GstTime): Interval {
  const endDate = to > from ? date : addDaysTo(date, 1);
  return { start: toInstant(date, from), end: toInstant(endDate, to) };
}

export function getDayInterval(date: GstDate): Interval {
  return getHoursInterval(date, '00:00', '00:00');
}

export function areOverlapping(left: Interval, right: Interval): boolean {
  return isBefore(left.start, right.end) && isBefore(right.start, left.end);
}

/** Whether `intervals` together leave no gap in `target`. */
export function isCoveredBy(target: Interval, intervals: Interval[]): boolean {
  const coveredUntil = [...intervals]
    .sort((left, right) => compareInstants(left.start, right.start))
    .reduce(
      (until, { start, end }) => (isAtOrAfter(until, start) ? getLater(until, end) : until),
      target.start,
    );
  return isAtOrAfter(coveredUntil, target.end);
}

/** The GST dates from that of `start` to that of `end`, both included. */
export function listGstDates({ start, end }: Interval): GstDate[] {
  const lastDate = toGstDate(end);
  const dates: GstDate[] = [];
  for (let date = toGstDate(start); date <= lastDate; date = addDaysTo(date, 1)) dates.push(date);
  return dates;
}
