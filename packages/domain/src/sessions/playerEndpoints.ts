import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
} from '../api/schemas';
import { LIMITS } from '../common';
import { normalizeLine } from '../input/normalize';
import { DEFAULT_LEVEL, levelSchema, personSchema } from '../users/schemas';
import { sessionCommandEndpoint } from './endpoints';
import { offerAudienceSchema, signupStateSchema } from './schemas';

const userIdSchema = z.object({ userId: idSchema });

const playerCommandEndpoint = {
  ...sessionCommandEndpoint,
  params: idParamsSchema.extend(userIdSchema.shape),
};

const nameSearchQuerySchema = pageQuerySchema.extend({
  search: z.string().overwrite(normalizeLine).max(LIMITS.nameLength).default(''),
});

export const guestSchema = z.object({
  displayName: nameSchema,
  level: levelSchema.default(DEFAULT_LEVEL),
});

export type NewGuest = z.output<typeof guestSchema>;

export const sessionPlayerEndpoints = {
  listSessionCandidates: {
    method: 'GET',
    path: '/sessions/:id/candidates',
    summary: 'List, by name, the members who have no place and are not on standby',
    params: idParamsSchema,
    query: nameSearchQuerySchema,
    response: createPageSchema(personSchema),
    topics: ['session'],
  },
  addSessionPlayer: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/players',
    summary: 'Add a member, who may drop free until the start',
    body: userIdSchema,
  },
  removeSessionPlayer: {
    ...playerCommandEndpoint,
    method: 'DELETE',
    path: '/sessions/:id/players/:userId',
    summary: 'Take a player off the list free of charge',
  },
  checkInSessionPlayer: {
    ...playerCommandEndpoint,
    path: '/sessions/:id/players/:userId/checkin',
    summary: 'Check a player in now; an earlier check-in stands',
  },
  correctCheckIn: {
    ...playerCommandEndpoint,
    method: 'PUT',
    path: '/sessions/:id/players/:userId/checkin',
    summary: "Set a player's arrival time, or remove their check-in with null",
    body: signupStateSchema.pick({ checkInAt: true }),
  },
  addGuest: {
    ...sessionCommandEndpoint,
    path: '/sessions/:id/guests',
    summary: 'Bring a named guest, who is billed to the caller',
    body: guestSchema,
  },
  actForGuest: {
    ...playerCommandEndpoint,
    path: '/sessions/:id/guests/:userId/actions',
    summary: "Act on the place of the caller's guest, under the same rules as a player",
    body: z.object({
      type: z.enum(['join', 'drop', 'acceptOffer', 'withdrawOffer']),
      audience: offerAudienceSchema.optional(),
    }),
  },
  listCoPlayers: {
    method: 'GET',
    path: '/sessions/:id/co-players',
    summary: "List, by name, the people that a friend game's host has recently played with",
    params: idParamsSchema,
    query: nameSearchQuerySchema,
    response: createPageSchema(personSchema.extend({ isInvited: z.boolean() })),
    topics: ['session'],
  },
  inviteCoPlayer: {
    method: 'POST',
    path: '/sessions/:id/invitees',
    summary: 'Invite someone that the host has played with to a friend game',
    params: idParamsSchema,
    body: userIdSchema,
    response: emptySchema,
  },
  declineGameInvitation: {
    method: 'DELETE',
    path: '/sessions/:id/invitation',
    summary: "Take a friend game off the caller's schedule",
    params: idParamsSchema,
    response: emptySchema,
  },
} satisfies EndpointMap;
