import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { courtNumbersSchema, courtSlotSchema } from '../availability/schemas';

const bookingEventKindSchema = z.enum([
  'requested',
  'confirmed',
  'suggested',
  'declined',
  'accepted',
  'refused',
  'expired',
  'moved',
  'cancelled',
  'changed',
  'withdrawn',
  'sessionCancelled',
]);

const bookingTermsSchema = z.object({
  start: instantSchema,
  durationMin: z.int(),
  courts: z.int(),
  /** The courts that are booked, or held for a suggestion; otherwise empty. */
  courtNumbers: courtNumbersSchema,
  /** Null until the club has answered, and at a club without a rate. */
  priceFils: z.int().nullable(),
});

/** A court request as the rules see it. */
const bookingStateSchema = bookingTermsSchema.extend({
  state: z.enum(['pending', 'confirmed', 'suggested', 'declined', 'moved', 'cancelled']),
  /** What led to `state`, for example who cancelled. */
  lastEvent: bookingEventKindSchema,
  suggestedStart: instantSchema.nullable(),
  holdExpiresAt: instantSchema.nullable(),
  /** Why the club declined or cancelled; may be empty. */
  reason: z.string(),
});

export const courtRequestSchema = bookingStateSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  clubId: idSchema,
  clubName: z.string(),
  /** The name of the group, or of a friend game's host. */
  partyName: z.string(),
  /** The caller's role. A `viewer` can see the session but is not on its list, so has no chat. */
  role: z.enum(['organiser', 'staff', 'player', 'viewer']),
  unreadCount: z.int(),
  /** For staff, the availability of a pending request; otherwise null. */
  fit: courtSlotSchema.nullable(),
});

/** The data of a system message: what happened, and the terms that it left. */
const bookingEventSchema = bookingTermsSchema.extend({ kind: bookingEventKindSchema });

export const bookingMessageSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  /** Chosen by the sender's device, which uses it to recognise its own unconfirmed message. */
  clientId: idSchema.nullable(),
  senderId: idSchema.nullable(),
  senderName: z.string(),
  isFromClub: z.boolean(),
  system: z.boolean(),
  /** For a system message, the reason that the club gave, if any. */
  text: z.string(),
  event: bookingEventSchema.nullable(),
  at: instantSchema,
});

export const requestFilterSchema = z.enum(['unanswered', 'booked', 'recent']);

export type BookingEventKind = z.output<typeof bookingEventKindSchema>;
export type BookingState = z.output<typeof bookingStateSchema>;
export type CourtRequest = z.output<typeof courtRequestSchema>;
export type BookingEvent = z.output<typeof bookingEventSchema>;
export type BookingMessage = z.output<typeof bookingMessageSchema>;
export type RequestFilter = z.output<typeof requestFilterSchema>;
