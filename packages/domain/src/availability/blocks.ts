import {
  addDaysTo,
  addMinutesTo,
  getMinutesBetween,
  getWeekday,
  toGstDate,
  toInstant,
  type GstDate,
  type Instant,
} from '../common';
import { areOverlapping, listGstDates, type Interval } from './intervals';
import type { CourtBlockInput } from './schemas';

type BlockTiming = Pick<
  CourtBlockInput,
  'start' | 'end' | 'recurringWeekday' | 'lastDate' | 'skippedDates'
>;

export function getBlockedCourts(block: Pick<CourtBlockInput, 'court' | 'extraCourts'>): number[] {
  return [...new Set([block.court, ...block.extraCourts])].sort((left, right) => left - right);
}

/** The first date on or after `date` that falls on `weekday`. */
export function getNextWeekdayDate(date: GstDate, weekday: number): GstDate {
  return addDaysTo(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getFirstBlockDate({ start, recurringWeekday }: BlockTiming): GstDate {
  const date = toGstDate(start);
  return recurringWeekday === null ? date : getNextWeekdayDate(date, recurringWeekday);
}

function shiftToDate({ start, end }: Interval, date: GstDate): Interval {
  const shiftMin = getMinutesBetween(toInstant(toGstDate(start)), toInstant(date));
  return { start: addMinutesTo(start, shiftMin), end: addMinutesTo(end, shiftMin) };
}

function isRecurrenceDate(block: BlockTiming, date: GstDate): boolean {
  return (
    getWeekday(date) === block.recurringWeekday &&
    date >= toGstDate(block.start) &&
    (block.lastDate === null || date <= block.lastDate) &&
    !block.skippedDates.includes(date)
  );
}

/** The occurrences of `block` that overlap `range`. Each belongs to the GST date of its start. */
export function getBlockOccurrences(block: BlockTiming, range: Interval): Interval[] {
  const { start, end } = block;
  if (block.recurringWeekday === null) return areOverlapping(block, range) ? [{ start, end }] : [];

  const earliestStart = addMinutesTo(range.start, getMinutesBetween(end, start));
  return listGstDates({ start: earliestStart, end: range.end })
    .filter((date) => isRecurrenceDate(block, date))
    .map((date) => shiftToDate(block, date))
    .filter((occurrence) => areOverlapping(occurrence, range));
}

/** An instant by which every occurrence is over; null for a weekly block without a `lastDate`. */
export function getBlockExpiry(block: BlockTiming): Instant | null {
  if (block.recurringWeekday === null) return block.end;
  return block.lastDate && shiftToDate(block, block.lastDate).end;
}

/** A block that is kept for a group does not conflict with that group's requests. */
export function isKeptFor(block: { groupId: string | null }, groupId: string | null): boolean {
  return groupId !== null && block.groupId === groupId;
}
