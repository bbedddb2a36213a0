import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  emptySchema,
  filsSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  textSchema,
} from '../api/schemas';
import { courtNumbersSchema, courtSlotSchema } from '../availability/schemas';
import { sessionSchema } from '../sessions/schemas';
import { bookingMessageSchema, courtRequestSchema, requestFilterSchema } from './schemas';

const requestCommand = {
  method: 'POST',
  params: idParamsSchema,
  response: courtRequestSchema,
} as const;

/** Without `courtNumbers`, free courts are picked. */
const courtChoiceSchema = z.object({ courtNumbers: courtNumbersSchema.optional() });
const slotChoiceSchema = courtChoiceSchema.extend({ start: instantSchema });
const reasonSchema = z.object({ reason: textSchema.default('') });

/** The start that the caller saw. If the other side has changed it since, the call answers 409. */
const expectationSchema = z.object({ expectedStart: instantSchema.optional() });

export const bookingEndpoints = {
  requestCourts: {
    ...requestCommand,
    path: '/sessions/:id/request',
    summary: "Ask the session's connected club for courts",
  },
  getSessionRequest: {
    method: 'GET',
    path: '/sessions/:id/request',
    summary: "Read the session's latest request to its club, if there is one",
    params: idParamsSchema,
    response: z.object({ request: courtRequestSchema.nullable() }),
    topics: ['booking', 'session'],
    isCachedOffline: true,
  },
  recordBooking: {
    method: 'PUT',
    path: '/sessions/:id/booking',
    summary: 'Record the courts and the cost of a booking made by message',
    params: idParamsSchema,
    body: z.object({ courtNumbers: courtNumbersSchema, courtCostFils: filsSchema }),
    response: sessionSchema,
  },
  listClubRequests: {
    method: 'GET',
    path: '/clubs/:id/requests',
    summary: "List a club's coming requests or bookings by start, or all of them by latest message",
    params: idParamsSchema,
    query: pageQuerySchema.extend({ filter: requestFilterSchema.default('unanswered') }),
    response: createPageSchema(courtRequestSchema),
    topics: ['booking', 'club'],
  },
  countClubRequests: {
    method: 'GET',
    path: '/clubs/:id/requests/counts',
    summary: "Count a club's pending requests, and up to 100 unread messages of the past week",
    params: idParamsSchema,
    response: z.object({ pendingCount: z.int(), unreadCount: z.int() }),
    topics: ['booking'],
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'Read a court request',
    params: idParamsSchema,
    response: courtRequestSchema,
    topics: ['booking'],
    isCachedOffline: true,
  },
  getRequestSlots: {
    method: 'GET',
    path: '/requests/:id/slots',
    summary: 'Assess a request at start, or at its own start, and find the nearest free slots',
    params: idParamsSchema,
    query: z.object({ start: instantSchema.optional() }),
    response: z.object({ slot: courtSlotSchema, nearestSlots: z.array(courtSlotSchema) }),
    topics: ['booking'],
  },
  confirmRequest: {
    ...requestCommand,
    path: '/requests/:id/confirm',
    summary: 'Book the requested courts and fix the price',
    body: courtChoiceSchema.extend(expectationSchema.shape),
  },
  suggestTime: {
    ...requestCommand,
    path: '/requests/:id/suggest',
    summary: 'Suggest another time, and hold its courts for up to 24 hours',
    body: slotChoiceSchema,
  },
  declineRequest: {
    ...requestCommand,
    path: '/requests/:id/decline',
    summary: 'Decline a request; the session and its list stay',
    body: reasonSchema,
  },
  moveBooking: {
    ...requestCommand,
    path: '/requests/:id/move',
    summary: 'Move a booking and its session to another time or other courts, at the same price',
    body: slotChoiceSchema,
  },
  cancelBooking: {
    ...requestCommand,
    path: '/requests/:id/cancel',
    summary: 'Cancel a booking as the club, which cancels the session',
    body: reasonSchema,
  },
  acceptSuggestion: {
    ...requestCommand,
    path: '/requests/:id/accept',
    summary: 'Accept the suggested time, which moves the session',
    body: expectationSchema,
  },
  refuseSuggestion: {
    ...requestCommand,
    path: '/requests/:id/refuse',
    summary: 'Refuse the suggested time; the request is pending again',
  },
  withdrawRequest: {
    ...requestCommand,
    path: '/requests/:id/withdraw',
    summary: 'Withdraw a request or release its courts; the session stays',
  },
  listBookingMessages: {
    method: 'GET',
    path: '/requests/:id/messages',
    summary: "List a booking's chat, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(bookingMessageSchema),
    topics: ['booking'],
    isCachedOffline: true,
  },
  sendBookingMessage: {
    method: 'POST',
    path: '/requests/:id/messages',
    summary: "Write in a booking's chat",
    params: idParamsSchema,
    body: z.object({ text: textSchema.min(1), clientId: idSchema.optional() }),
    response: bookingMessageSchema,
  },
  markBookingMessagesRead: {
    method: 'POST',
    path: '/requests/:id/messages/read',
    summary: "Mark a booking's chat as read, up to and including messageId",
    params: idParamsSchema,
    body: z.object({ messageId: idSchema }),
    response: emptySchema,
  },
} satisfies EndpointMap;
