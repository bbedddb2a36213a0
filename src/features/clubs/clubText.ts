import type { Club, WeeklyHours } from '@arba/domain';
import { formatRanges, formatWeekdays, joinDetails, type Translator } from '@/i18n';

/** For example "Court 2" or "Courts 1–3, 6". */
export function formatCourts(translator: Translator, courtNumbers: number[]): string {
  const numbers = formatRanges(translator, courtNumbers, String);
  return translator.t('clubs.courtNumbers', { count: courtNumbers.length, numbers });
}

/** For example "Mon–Fri · 17:00–23:00". */
export function formatWeeklyHours(translator: Translator, hours: WeeklyHours): string {
  const { weekdays, from, to } = hours;
  return joinDetails(
    formatWeekdays(translator, weekdays),
    translator.t('common.timeRange', { from, to }),
  );
}

/** One line for each set of hours. */
export function formatOpeningHours(translator: Translator, { openingHours }: Club): string {
  const lines = openingHours.map((hours) => formatWeeklyHours(translator, hours));
  return lines.join('\n') || translator.t('clubs.alwaysOpen');
}
