import type { Instant, Interval, Person } from '@arba/domain';
import {
  LIMITS,
  addDaysTo,
  formatGst,
  formatGstDay,
  formatGstDayAndTime,
  toGstDate,
  toGstTime,
  toInstant,
} from '@arba/domain/base';
import type { Translator } from './translator';

const MINUTES_PER_DAY = 24 * 60;
const REFERENCE_SUNDAY = '2027-01-03';

/** "Today", "Tomorrow" or a date such as "Fri 8 Jan", by the GST calendar. */
export function formatRelativeDay(
  { t, locale }: Translator,
  instant: Instant,
  now: Instant,
): string {
  const date = toGstDate(instant);
  const today = toGstDate(now);
  if (date === today) return t('common.today');
  return date === addDaysTo(today, 1) ? t('common.tomorrow') : formatGstDay(instant, locale);
}

/** The two largest units, such as "2 d 3 h" or "1 h 30 min". */
export function formatDuration({ t }: Translator, totalMinutes: number): string {
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / 60);
  const minutes = totalMinutes % 60;
  const parts: string[] = [];
  if (days > 0) parts.push(t('common.days', { count: days }));
  if (hours > 0) parts.push(t('common.hours', { count: hours }));
  if (days === 0 && (minutes > 0 || hours === 0))
    parts.push(t('common.minutes', { count: minutes }));
  return parts.join(t('common.durationSeparator'));
}

/** For example "Fri 8 Jan, 19:30", with the year unless it is the current one. */
export function formatPastInstant(
  { t, locale }: Translator,
  instant: Instant,
  now: Instant,
): string {
  const year = formatGst(instant, 'yyyy');
  if (year === formatGst(now, 'yyyy')) return formatGstDayAndTime(instant, locale);
  const day = formatGstDay(instant, locale);
  return t('common.instantWithYear', { day, year, time: toGstTime(instant) });
}

export function formatTimeRange({ t }: Translator, { start, end }: Interval): string {
  return t('common.timeRange', { from: toGstTime(start), to: toGstTime(end) });
}

export function formatWeekday({ locale }: Translator, weekday: number): string {
  const instant = toInstant(addDaysTo(REFERENCE_SUNDAY, weekday));
  return formatGst(instant, locale === 'ar' ? 'EEEE' : 'EEE', locale);
}

export function formatPersonName({ t }: Translator, person: Pick<Person, 'displayName'>): string {
  return person.displayName || t('common.unnamedPerson');
}

export function formatBadgeCount(count: number): string {
  return count > LIMITS.badgeCount ? `${LIMITS.badgeCount}+` : String(count);
}

/** Joins the truthy `details` into one line. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
