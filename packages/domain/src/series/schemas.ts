import { z } from 'zod';

import { reportAs } from '../api/issues';
import { gstDateSchema, gstTimeSchema, idSchema } from '../api/schemas';
import { weeklyHoursSchema } from '../clubs/schemas';
import { rulesSchema } from '../rules/schemas';
import { sessionPlanSchema, sessionSchema } from '../sessions/schemas';

/** How many days ahead a series has its sessions. */
export const SERIES_HORIZON_DAYS = 28;
export const MAX_OPENS_DAYS_BEFORE = 21;

export const seriesPlanSchema = sessionPlanSchema.omit({ start: true, cutoff: true }).extend({
  weekdays: weeklyHoursSchema.shape.weekdays.overwrite((weekdays) => [...new Set(weekdays)].sort()),
  time: gstTimeSchema,
  /** Sign-up opens at `opensTime`, this many days before each session's day. */
  opensDaysBefore: z.int().min(0).max(MAX_OPENS_DAYS_BEFORE),
  opensTime: gstTimeSchema,
});

export type SeriesPlan = z.output<typeof seriesPlanSchema>;
export type SeriesTimes = Pick<SeriesPlan, 'weekdays' | 'time' | 'opensDaysBefore' | 'opensTime'>;

export const opensBeforeStartCheck = z.refine<SeriesTimes>(
  ({ time, opensDaysBefore, opensTime }) => opensDaysBefore > 0 || opensTime < time,
  reportAs('opens_after_start', ['opensTime']),
);

/** A plan and the first day that it applies to, which is today unless `fromDate` is given. */
export const seriesRequestSchema = seriesPlanSchema
  .extend({ fromDate: gstDateSchema.optional() })
  .check(opensBeforeStartCheck);

export const seriesSummarySchema = seriesPlanSchema.extend({
  id: idSchema,
  groupId: idSchema,
  clubName: z.string(),
  firstDate: gstDateSchema,
  isEnded: z.boolean(),
});

const seriesOccurrenceSchema = sessionSchema.pick({ start: true, opensAt: true }).extend({
  /** The day that the series planned. It stays the same when the session is moved. */
  date: gstDateSchema,
  sessionId: idSchema,
  isSkipped: z.boolean(),
});

export const seriesSchema = seriesSummarySchema.extend({
  groupName: z.string(),
  /** The group's rules, which each new session takes. */
  rules: rulesSchema,
  role: z.enum(['admin', 'player']),
  /** Those that have not started, by start. */
  occurrences: z.array(seriesOccurrenceSchema),
});

export type SeriesSummary = z.output<typeof seriesSummarySchema>;
export type SeriesOccurrence = z.output<typeof seriesOccurrenceSchema>;
export type Series = z.output<typeof seriesSchema>;
