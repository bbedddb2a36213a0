import {
  WEEKDAYS,
  addDaysTo,
  formatGst,
  toGstTime,
  toInstant,
  type Club,
  type Interval,
  type WeeklyHours,
} from '@arba/domain';
import type { Translator } from '@/i18n';

const REFERENCE_SUNDAY = '2027-01-03';

interface NumberRange {
  first: number;
  last: number;
}

/** Groups integers into ranges of consecutive values, in ascending order. */
export function groupConsecutive(numbers: number[]): NumberRange[] {
  const ranges: NumberRange[] = [];
  for (const number of [...new Set(numbers)].sort((left, right) => left - right)) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number });
  }
  return ranges;
}

function formatRanges(
  { t }: Translator,
  numbers: number[],
  formatNumber: (number: number) => string,
): string {
  return groupConsecutive(numbers)
    .map(({ first, last }) => [...new Set([first, last])].map(formatNumber).join('–'))
    .join(t('clubs.listSeparator'));
}

/** For example "Court 2" or "Courts 1–3, 6". */
export function formatCourts(translator: Translator, courtNumbers: number[]): string {
  const numbers = formatRanges(translator, courtNumbers, String);
  return translator.t('clubs.courtNumbers', { count: courtNumbers.length, numbers });
}

export function formatTimeRange({ t }: Translator, { start, end }: Interval): string {
  return t('clubs.timeRange', { from: toGstTime(start), to: toGstTime(end) });
}

export function formatWeekday({ locale }: Translator, weekday: number): string {
  const instant = toInstant(addDaysTo(REFERENCE_SUNDAY, weekday));
  return formatGst(instant, locale === 'ar' ? 'EEEE' : 'EEE', locale);
}

/** For example "Mon–Wed, Sat" or "Every day". */
export function formatWeekdays(translator: Translator, weekdays: number[]): string {
  return WEEKDAYS.every((weekday) => weekdays.includes(weekday))
    ? translator.t('clubs.everyDay')
    : formatRanges(translator, weekdays, (weekday) => formatWeekday(translator, weekday));
}

/** For example "Mon–Fri · 17:00–23:00". */
export function formatWeeklyHours(translator: Translator, hours: WeeklyHours): string {
  const { weekdays, from, to } = hours;
  return joinDetails(
    formatWeekdays(translator, weekdays),
    translator.t('clubs.timeRange', { from, to }),
  );
}

/** One line for each set of hours. */
export function formatOpeningHours(translator: Translator, { openingHours }: Club): string {
  const lines = openingHours.map((hours) => formatWeeklyHours(translator, hours));
  return lines.join('\n') || translator.t('clubs.alwaysOpen');
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
