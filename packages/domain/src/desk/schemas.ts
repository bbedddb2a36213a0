import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { courtRequestSchema } from '../bookings/schemas';

/** All that a club's staff see of a player: the name, the arrival and the amount. */
const deskPlayerSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  arrival: z.enum(['expected', 'arrived', 'absent']),
  checkInAt: instantSchema.nullable(),
  /** Still to collect; negative when the receipt is for more than the player's charges. */
  dueFils: z.int(),
  /** Null while the player is not ticked as paid. */
  receiptFils: z.int().nullable(),
});

const deskBookingSchema = courtRequestSchema
  .pick({ id: true, partyName: true, start: true, durationMin: true, courtNumbers: true })
  .extend({
    /** `provisional` until the finish. A `cancelled` booking lists only who has money to get back. */
    status: z.enum(['provisional', 'final', 'cancelled']),
    players: z.array(deskPlayerSchema),
  });

export const deskDaySchema = z.object({
  /** Every booking whose check-in is open during the day, which can cross midnight. */
  bookings: z.array(deskBookingSchema),
  /** Both totals count only the bookings that start on the day. */
  collectedFils: z.int(),
  dueFils: z.int(),
});

export type DeskPlayer = z.output<typeof deskPlayerSchema>;
export type DeskBooking = z.output<typeof deskBookingSchema>;
export type DeskDay = z.output<typeof deskDaySchema>;
