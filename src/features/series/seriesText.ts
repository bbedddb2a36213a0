import type { SeriesTimes } from '@arba/domain';
import { formatWeekdays, joinDetails, type Translator } from '@/i18n';

/** For example "Mon, Thu · 19:00". */
export function formatSeriesTitle(translator: Translator, { weekdays, time }: SeriesTimes): string {
  return joinDetails(formatWeekdays(translator, weekdays), time);
}

/** For example "3 days before". */
export function formatOpeningDay({ t }: Translator, daysBefore: number): string {
  return daysBefore === 0 ? t('series.sameDay') : t('series.daysBefore', { count: daysBefore });
}

export function formatOpeningRule(translator: Translator, times: SeriesTimes): string {
  const day = formatOpeningDay(translator, times.opensDaysBefore);
  return translator.t('series.openingRule', { day, time: times.opensTime });
}
