import { z } from 'zod';
import { idSchema } from '../api/schemas';
import { LIMITS } from '../common';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** What a session shows of its club. */
export const clubSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** `app` is a connected club with staff; `message` is a venue that an organiser added. */
  bookingMode: z.enum(['app', 'message']),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

export const clubSchema = clubSummarySchema.extend({
  courts: z.int().min(1).max(LIMITS.clubCourts),
});

export type ClubSummary = z.output<typeof clubSummarySchema>;
export type Club = z.output<typeof clubSchema>;
