import { WEEKDAYS } from '@arba/domain/base';
import { formatWeekday } from './format';
import type { Translator } from './translator';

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

/** For example "1–3, 6". */
export function formatRanges(
  { t }: Translator,
  numbers: number[],
  formatNumber: (number: number) => string,
): string {
  return groupConsecutive(numbers)
    .map(({ first, last }) => [...new Set([first, last])].map(formatNumber).join('–'))
    .join(t('common.listSeparator'));
}

/** For example "Mon–Wed, Sat" or "Every day". */
export function formatWeekdays(translator: Translator, weekdays: number[]): string {
  return WEEKDAYS.every((weekday) => weekdays.includes(weekday))
    ? translator.t('common.everyDay')
    : formatRanges(translator, weekdays, (weekday) => formatWeekday(translator, weekday));
}
