import {
  addMinutesTo,
  courtBlockFieldsSchema,
  courtBlockInputSchema,
  courtNumbersSchema,
  getBlockedCourts,
  getFirstBlockDate,
  getHoursInterval,
  getWeekday,
  gstDateSchema,
  reportAs,
  toGstDate,
  toGstTime,
  toInstant,
  weeklyHoursSchema,
  type CourtBlockInput,
  type Instant,
} from '@arba/domain';
import { z } from 'zod';
import { formatOptionalRate, optionalRateSchema } from '@/features/clubs/clubFormSchemas';
import type { ApiForm } from '@/hooks/useApiForm';

export const DEFAULT_BLOCK_TIME = '18:00';

const DEFAULT_BLOCK_MIN = 60;

/** `lastDate` is a weekly block's last occurrence, or the day on which a single block ends. */
const blockValuesSchema = courtBlockFieldsSchema
  .pick({ label: true, groupId: true, skippedDates: true, lastDate: true })
  .required()
  .extend({
    courtNumbers: courtNumbersSchema.min(1),
    date: gstDateSchema,
    times: weeklyHoursSchema.pick({ from: true, to: true }),
    isWeekly: z.boolean(),
    rateFils: optionalRateSchema,
  });

export function toBlockInput(values: z.output<typeof blockValuesSchema>): CourtBlockInput {
  const { courtNumbers, date, times, isWeekly, lastDate, label, groupId } = values;
  const [court = 1, ...extraCourts] = courtNumbers;
  const { start, end } = getHoursInterval(date, times.from, times.to);
  const timing = isWeekly
    ? { end, recurringWeekday: getWeekday(date), lastDate, skippedDates: values.skippedDates }
    : {
        end: lastDate ? toInstant(lastDate, times.to) : end,
        recurringWeekday: null,
        lastDate: null,
        skippedDates: [],
      };
  const rateFils = groupId ? values.rateFils : null;
  return { ...timing, start, court, extraCourts, label, groupId, rateFils };
}

function isLastDateValid({
  date,
  lastDate,
  times,
  isWeekly,
}: z.output<typeof blockValuesSchema>): boolean {
  if (lastDate === date) return isWeekly || times.to > times.from;
  return lastDate === null || lastDate > date;
}

export const blockFormSchema = blockValuesSchema.refine(
  isLastDateValid,
  reportAs('block_ends_before_start', ['lastDate']),
);

export type BlockForm = ApiForm<z.input<typeof blockFormSchema>, z.output<typeof blockFormSchema>>;

export function toBlockFormValues(block: CourtBlockInput): z.input<typeof blockFormSchema> {
  const date = getFirstBlockDate(block);
  const times = { from: toGstTime(block.start), to: toGstTime(block.end) };
  const isWeekly = block.recurringWeekday !== null;
  const spansDays = !isWeekly && getHoursInterval(date, times.from, times.to).end !== block.end;
  return {
    courtNumbers: getBlockedCourts(block),
    date,
    times,
    isWeekly,
    lastDate: spansDays ? toGstDate(block.end) : block.lastDate,
    skippedDates: block.skippedDates,
    label: block.label,
    groupId: block.groupId,
    rateFils: formatOptionalRate(block.rateFils),
  };
}

/** A one-hour block that has not been saved yet. */
export function createBlockDraft(draft: {
  court: number;
  start: Instant;
  recurringWeekday?: number;
}): CourtBlockInput {
  return courtBlockInputSchema.parse({
    ...draft,
    end: addMinutesTo(draft.start, DEFAULT_BLOCK_MIN),
  });
}
