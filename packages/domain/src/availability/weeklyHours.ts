import type { WeeklyHours } from '../clubs/schemas';
import { addMinutesTo, getWeekday } from '../common';
import { areOverlapping, getHoursInterval, listGstDates, type Interval } from './intervals';

const MAX_PERIOD_MIN = 24 * 60;

/** The periods of `hours` that overlap `range`, including one that began the day before. */
export function expandWeeklyHours(hours: WeeklyHours, range: Interval): Interval[] {
  return listGstDates({ start: addMinutesTo(range.start, -MAX_PERIOD_MIN), end: range.end })
    .filter((date) => hours.weekdays.includes(getWeekday(date)))
    .map((date) => getHoursInterval(date, hours.from, hours.to))
    .filter((period) => areOverlapping(period, range));
}

/** A club without `openingHours` is open throughout `range`. */
export function getOpenPeriods(openingHours: WeeklyHours[], range: Interval): Interval[] {
  if (openingHours.length === 0) return [range];
  return openingHours.flatMap((hours) => expandWeeklyHours(hours, range));
}
