import {
  WEEKDAYS,
  addDaysTo,
  createRange,
  getLater,
  getWeekday,
  isBefore,
  toGstDate,
  toInstant,
  type GstDate,
  type Instant,
} from '../common';
import type { SessionPlan, SessionState } from '../sessions/schemas';
import { isSignupOpen } from '../sessions/timing';
import { SERIES_HORIZON_DAYS, type SeriesPlan, type SeriesTimes } from './schemas';

/** What a series gives one of its sessions. The cut-off comes from the group's rules. */
export type OccurrencePlan = Omit<SessionPlan, 'cutoff'> & { opensAt: Instant };

const FOLLOWED_KEYS = ['clubId', 'start', 'durationMin', 'courts', 'courtCostFils'] as const;

export function getSignupOpening(times: SeriesTimes, date: GstDate): Instant {
  return toInstant(addDaysTo(date, -times.opensDaysBefore), times.opensTime);
}

export function planOccurrence(series: SeriesPlan, date: GstDate): OccurrencePlan {
  const { clubId, durationMin, courts, courtCostFils, time } = series;
  const opensAt = getSignupOpening(series, date);
  return { clubId, durationMin, courts, courtCostFils, start: toInstant(date, time), opensAt };
}

/** The last day for which a series has sessions at `now`. */
export function getSeriesHorizon(now: Instant): GstDate {
  return addDaysTo(toGstDate(now), SERIES_HORIZON_DAYS);
}

export function isSeriesDay({ weekdays }: Pick<SeriesPlan, 'weekdays'>, date: GstDate): boolean {
  return weekdays.includes(getWeekday(date));
}

function hasComingStart(times: SeriesTimes, date: GstDate, now: Instant): boolean {
  return isSeriesDay(times, date) && isBefore(now, toInstant(date, times.time));
}

/** The first day from `fromDate` on which a session starts after `now`, however far ahead. */
export function findFirstSeriesDate(
  times: SeriesTimes,
  fromDate: GstDate,
  now: Instant,
): GstDate | undefined {
  const firstDate = toGstDate(getLater(now, toInstant(fromDate)));
  return createRange(0, WEEKDAYS.length)
    .map((dayCount) => addDaysTo(firstDate, dayCount))
    .find((date) => hasComingStart(times, date, now));
}

/** The days from `fromDate` to the horizon on which a session starts after `now`. */
export function listSeriesDates(times: SeriesTimes, fromDate: GstDate, now: Instant): GstDate[] {
  return createRange(0, SERIES_HORIZON_DAYS)
    .map((dayCount) => addDaysTo(toGstDate(now), dayCount))
    .filter((date) => date >= fromDate && hasComingStart(times, date, now));
}

/**
 * The changes that take `session` from the plan `previous` to `next`. A value that differs from
 * `previous` was set for this session alone, and stays. Sign-up that has opened stays open.
 */
export function getOccurrenceChanges(
  session: SessionState,
  previous: OccurrencePlan,
  next: OccurrencePlan,
  now: Instant,
): Partial<OccurrencePlan> {
  const changes: Partial<OccurrencePlan> = Object.fromEntries(
    FOLLOWED_KEYS.filter((key) => session[key] === previous[key] && session[key] !== next[key]).map(
      (key) => [key, next[key]],
    ),
  );
  const isMoved = session.start !== previous.start && session.start !== next.start;
  return isMoved || isSignupOpen(session, now) ? changes : { ...changes, opensAt: next.opensAt };
}
