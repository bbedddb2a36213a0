import {
  gstTimeSchema,
  isValidCheckInTime,
  reportAs,
  resolveArrivalTime,
  type GstTime,
  type Instant,
  type Session,
} from '@arba/domain';
import type { z } from 'zod';

/** A time of day as an admin enters it; the output is the instant of the arrival. */
export function createArrivalTimeSchema(
  session: Session,
  now: Instant,
): z.ZodType<Instant, GstTime> {
  return gstTimeSchema
    .transform((time) => resolveArrivalTime(session, time))
    .refine(
      (checkInAt) => isValidCheckInTime(session, checkInAt, now),
      reportAs('check_in_time_invalid'),
    );
}
