import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  textSchema,
} from '../api/schemas';
import { personSchema } from '../users/schemas';

export const REPORT_REASONS = ['abuse', 'spam', 'profile', 'unlisted'] as const;

export const moderationEndpoints = {
  reportPerson: {
    method: 'POST',
    path: '/people/:id/report',
    summary: "Report a person, or one of their chat messages, to the server's operator",
    params: idParamsSchema,
    body: z.object({
      reason: z.enum(REPORT_REASONS),
      note: textSchema.default(''),
      messageId: idSchema.optional(),
    }),
    response: emptySchema,
  },
  blockPerson: {
    method: 'PUT',
    path: '/me/blocked-people/:id',
    summary: "Hide a person's chat messages and stop their game invites",
    params: idParamsSchema,
    response: emptySchema,
  },
  unblockPerson: {
    method: 'DELETE',
    path: '/me/blocked-people/:id',
    summary: 'Unblock a person',
    params: idParamsSchema,
    response: emptySchema,
  },
  listBlockedPeople: {
    method: 'GET',
    path: '/me/blocked-people',
    summary: 'List the people whom the caller has blocked, latest first',
    query: pageQuerySchema,
    response: createPageSchema(personSchema.omit({ level: true })),
    topics: ['account'],
  },
} satisfies EndpointMap;
