import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { addMinutesTo, type Instant } from './instant';
import type { Locale } from './locale';

/** A calendar day in Gulf Standard Time, as `yyyy-MM-dd`. */
export type GstDate = string;

/** A time of day in Gulf Standard Time, as `HH:mm`. */
export type GstTime = string;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** Gulf Standard Time is UTC+4 all year. */
const GST_OFFSET_MIN = 4 * 60;

const DATE_LOCALES = { en: enUS, ar };
const DAY_PATTERNS = { en: 'EEE d MMM', ar: 'EEEE d MMMM' };

/** Formats `instant` in GST with a date-fns `pattern`, whatever the device's time zone. */
export function formatGst(instant: Instant, pattern: string, locale: Locale = 'en'): string {
  const shifted = addMinutes(new UTCDate(instant), GST_OFFSET_MIN);
  return format(shifted, pattern, { locale: DATE_LOCALES[locale] });
}

/** GST's date and time in ISO form. Lists call this for every row, and it is far cheaper than `format`. */
function toGstIsoText(instant: Instant): string {
  return addMinutesTo(instant, GST_OFFSET_MIN);
}

export function toGstTime(instant: Instant): GstTime {
  return toGstIsoText(instant).slice(11, 16);
}

export function toGstDate(instant: Instant): GstDate {
  return toGstIsoText(instant).slice(0, 10);
}

/** For example "Fri 8 Jan". */
export function formatGstDay(instant: Instant, locale: Locale): string {
  return formatGst(instant, DAY_PATTERNS[locale], locale);
}

/** For example "Fri 8 Jan, 19:30". */
export function formatGstDayAndTime(instant: Instant, locale: Locale): string {
  const separator = locale === 'ar' ? '، ' : ', ';
  return formatGstDay(instant, locale) + separator + toGstTime(instant);
}

export function toInstant(date: GstDate, time: GstTime = '00:00'): Instant {
  return addMinutesTo(`${date}T${time}:00.000Z`, -GST_OFFSET_MIN);
}

export function addDaysTo(date: GstDate, days: number): GstDate {
  return format(addDays(new UTCDate(date), days), 'yyyy-MM-dd');
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date: GstDate): number {
  return getISODay(new UTCDate(date));
}

/** For example "2nd"; in Arabic, the number alone. */
export function formatOrdinal(value: number, locale: Locale): string {
  return DATE_LOCALES[locale].localize.ordinalNumber(value);
}
