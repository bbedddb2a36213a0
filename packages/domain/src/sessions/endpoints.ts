import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  filsSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../api/schemas';
import { LIMITS } from '../common';
import { rulesSchema } from '../rules/schemas';
import {
  attendanceMarkSchema,
  checkInMethodSchema,
  offerAudienceSchema,
  sessionPlanSchema,
  sessionSchema,
} from './schemas';

/** The parts shared by every call that changes one session and answers with its new state. */
export const sessionCommandEndpoint = {
  method: 'POST',
  params: idParamsSchema,
  response: sessionSchema,
} as const;

const dropBodySchema = z.object({
  audience: offerAudienceSchema.optional(),
  tappedAt: instantSchema.optional(),
});

const marksSchema = z.array(attendanceMarkSchema).max(LIMITS.standbyCount).default([]);

export const sessionEndpoints = {
  createSession: {
    method: 'POST',
    path: '/sessions',
    summary: 'Create a group session or, without groupId, a friend game',
    body: sessionPlanSchema.partial({ cutoff: true }).extend({
      groupId: idSchema.nullable().default(null),
      /** For a friend game; a group session takes its group's rules. */
      rules: rulesSchema.partial().optional(),
    }),
    response: sessionSchema,
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: "List the caller's sessions by start; without from, those not yet over or finished",
    query: pageQuerySchema.extend({ from: instantSchema.optional(), groupId: idSchema.optional() }),
    response: createPageSchema(sessionSchema),
    topics: ['session'],
    isCachedOffline: true,
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:id',
    summary: 'Read a session with its signups',
    params: idParamsSchema,
    response: sessionSchema,
    topics: ['session'],
    isCachedOffline: true,
  },
  updateSession: {
    ...sessionCommandEndpoint,
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Edit or move a session',
    body: sessionPlanSchema.partial(),
  },
  cancelSession: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/cancel',
    summary: 'Cancel a session; nobody is charged',
  },
  finishSession: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/finish',
    summary:
      'Finish a session and split its cost; unmarked players without a check-in are no-shows',
    body: z.object({ marks: marksSchema }),
  },
  correctSession: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/correct',
    summary: 'Correct attendance or cost after the finish, and split again',
    body: z.object({ marks: marksSchema, courtCostFils: filsSchema.optional() }),
  },
  joinSession: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/join',
    summary: 'Take a place or join standby; 409 if a place was expected and standby was given',
    body: z.object({ expect: z.literal('confirmed').optional() }),
  },
  dropSession: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/drop',
    summary: 'Drop out; after the cut-off this offers the place',
    body: dropBodySchema,
  },
  offerPlace: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/offer',
    summary: 'Offer a place after the cut-off, or widen the offer to the group',
    body: dropBodySchema,
  },
  acceptOffer: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/offer/accept',
    summary: 'Take the oldest offer that is open to the caller',
  },
  withdrawOffer: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/offer/withdraw',
    summary: 'Take back an offered place',
  },
  checkIn: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/checkin',
    summary: 'Record arrival, counted from tappedAt when it is given',
    body: z.object({
      tappedAt: instantSchema.optional(),
      method: checkInMethodSchema.extract(['geofence', 'manual']).default('manual'),
    }),
  },
  reportRunningLate: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/running-late',
    summary: 'Tell the other players that the caller is running late',
  },
} satisfies EndpointMap;
