import { z } from 'zod';
import { reportAs } from '../api/issues';
import { filsSchema, gstDateSchema, idSchema, instantSchema } from '../api/schemas';
import { courtNumberSchema, weekdaySchema, weeklyHoursSchema } from '../clubs/schemas';
import { LIMITS, getMinutesBetween, isBefore, toGstDate } from '../common';
import { normalizeLine } from '../input/normalize';

export const MAX_CLUB_RATES = 200;
export const MAX_CLUB_BLOCKS = 1_000;

const MAX_SKIPPED_DATES = 520;
const MAX_WEEKLY_BLOCK_MIN = 24 * 60;

/** Runs a check across fields only once each field is valid. */
const AFTER_FIELDS = { when: ({ issues }: z.core.ParsePayload) => issues.length === 0 };

export const courtNumbersSchema = z.array(courtNumberSchema).max(LIMITS.clubCourts);

export const courtBlockFieldsSchema = z.object({
  court: courtNumberSchema,
  /** Further courts that the same block covers. */
  extraCourts: courtNumbersSchema.default([]),
  start: instantSchema,
  end: instantSchema,
  /** Repeats the block's GST times on this weekday, from the date of `start` on. */
  recurringWeekday: weekdaySchema.nullable().default(null),
  lastDate: gstDateSchema.nullable().default(null),
  skippedDates: z.array(gstDateSchema).max(MAX_SKIPPED_DATES).default([]),
  label: z.string().overwrite(normalizeLine).max(LIMITS.nameLength).default(''),
  /** The group that the courts are kept for, and its rate during the block. */
  groupId: idSchema.nullable().default(null),
  rateFils: filsSchema.nullable().default(null),
});

export const courtBlockInputSchema = courtBlockFieldsSchema
  .refine(({ start, end }) => isBefore(start, end), {
    ...reportAs('block_ends_before_start', ['end']),
    ...AFTER_FIELDS,
  })
  .refine(({ start, lastDate }) => lastDate === null || lastDate >= toGstDate(start), {
    ...reportAs('block_ends_before_start', ['lastDate']),
    ...AFTER_FIELDS,
  })
  .refine(
    ({ start, end, recurringWeekday }) =>
      recurringWeekday === null || getMinutesBetween(start, end) <= MAX_WEEKLY_BLOCK_MIN,
    { ...reportAs('weekly_block_too_long', ['end']), ...AFTER_FIELDS },
  );

export const courtBlockSchema = courtBlockFieldsSchema.extend({
  id: idSchema,
  clubId: idSchema,
  groupName: z.string().nullable(),
});

const clubRateFieldsSchema = z.object({
  /** Null applies to everyone. */
  groupId: idSchema.nullable().default(null),
  /** Null applies at all hours. */
  hours: weeklyHoursSchema.nullable().default(null),
  /** The price of one court for one hour. */
  rateFils: filsSchema,
});

export const clubRateInputSchema = clubRateFieldsSchema.refine(
  ({ groupId, hours }) => groupId !== null || hours !== null,
  reportAs('rate_scope_required', ['groupId']),
);

export const clubRateSchema = clubRateFieldsSchema.extend({
  id: idSchema,
  groupName: z.string().nullable(),
});

/** A request's availability at `start`. `courtNumbers` and `priceFils` are set when it is `free`. */
export const courtSlotSchema = z.object({
  start: instantSchema,
  availability: z.enum(['free', 'full', 'closed']),
  freeCourts: courtNumbersSchema,
  courtNumbers: courtNumbersSchema,
  priceFils: z.int().nullable(),
});

/** One item of the availability grid. `id` is a block's id or a request's. */
export const gridEntrySchema = z.object({
  kind: z.enum(['booking', 'hold', 'request', 'block']),
  id: idSchema,
  title: z.string(),
  start: instantSchema,
  end: instantSchema,
  /** For a pending request, the courts it would get; empty if it does not fit. */
  courtNumbers: courtNumbersSchema,
});

export type CourtBlockInput = z.output<typeof courtBlockFieldsSchema>;
export type CourtBlock = z.output<typeof courtBlockSchema>;
export type ClubRateInput = z.output<typeof clubRateFieldsSchema>;
export type ClubRate = z.output<typeof clubRateSchema>;
export type CourtSlot = z.output<typeof courtSlotSchema>;
export type GridEntry = z.output<typeof gridEntrySchema>;
