import { z } from 'zod';
import { reportAs } from '../api/issues';
import { filsSchema, gstTimeSchema, idSchema, nameSchema, textSchema } from '../api/schemas';
import { LIMITS, WEEKDAYS } from '../common';
import { normalizeDigits, normalizeLine } from '../input/normalize';
import { emailSchema } from '../input/schemas';

export const DEFAULT_COURT_COUNT = 4;
export const MAX_OPENING_PERIODS = 14;

const PHONE_SEPARATORS = /[\s().\p{Pd}]/gu;
const PHONE_FORMAT = /^(\+?\d{5,15})?$/;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const courtNumberSchema = z.int().min(1).max(LIMITS.clubCourts);

/** Monday is 1. */
export const weekdaySchema = z.int().min(1).max(7);

/** Outputs the digits, after a `+` if there was one. An empty text means no number. */
export const phoneSchema = z
  .string()
  .overwrite((text) => normalizeDigits(normalizeLine(text)).replace(PHONE_SEPARATORS, ''))
  .refine((text) => PHONE_FORMAT.test(text), reportAs('phone_invalid'));

/** Starts at `from` on each of `weekdays`. A `to` at or before `from` falls on the next day. */
export const weeklyHoursSchema = z.object({
  weekdays: z
    .array(weekdaySchema)
    .max(WEEKDAYS.length)
    .refine((weekdays) => weekdays.length > 0, reportAs('weekday_required')),
  from: gstTimeSchema,
  to: gstTimeSchema,
});

/** What a session shows of its club. */
export const clubSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** `app` is a connected club with staff; `message` is a venue that an organiser added. */
  bookingMode: z.enum(['app', 'message']),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

/** What a club's staff, or a venue's organisers, can change. */
export const clubDetailsSchema = clubSummarySchema.pick({ lat: true, lng: true }).extend({
  name: nameSchema,
  courts: courtNumberSchema,
  phone: phoneSchema,
  contactEmail: emailSchema.nullable(),
  /** Empty for a club that is open all day. */
  openingHours: z.array(weeklyHoursSchema).max(MAX_OPENING_PERIODS),
  /** The standard price of one court for one hour. */
  rateFils: filsSchema.nullable(),
  /** Empty for the app's own wording. */
  messageTemplate: textSchema,
});

export const clubSchema = clubSummarySchema.extend(clubDetailsSchema.shape).extend({
  contactEmail: z.string().nullable(),
  /** Empty unless the caller is one of them. */
  staffIds: z.array(idSchema),
  /** Whether this is a venue whose details the caller may change. */
  canEditVenue: z.boolean(),
});

/** A group, or a member of staff, as a club sees them. */
export const namedItemSchema = z.object({ id: idSchema, name: z.string() });

export type WeeklyHours = z.output<typeof weeklyHoursSchema>;
export type ClubSummary = z.output<typeof clubSummarySchema>;
export type Club = z.output<typeof clubSchema>;
export type NamedItem = z.output<typeof namedItemSchema>;
