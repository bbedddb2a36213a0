import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { emptySchema, idParamsSchema, idSchema } from '../api/schemas';
import { personSchema } from '../users/schemas';
import { nameOnlyPlayerSchema } from './schemas';

const savePlayerEndpoint = {
  params: idParamsSchema,
  body: nameOnlyPlayerSchema,
  response: personSchema,
};

export const nameOnlyPlayerEndpoints = {
  createGroupNameOnlyPlayer: {
    ...savePlayerEndpoint,
    method: 'POST',
    path: '/groups/:id/name-only-players',
    summary: 'Add a member who has no account',
  },
  createSessionNameOnlyPlayer: {
    ...savePlayerEndpoint,
    method: 'POST',
    path: '/sessions/:id/name-only-players',
    summary: "Add a player who has no account to a session's group or friend game, without a place",
  },
  updateNameOnlyPlayer: {
    ...savePlayerEndpoint,
    method: 'PUT',
    path: '/name-only-players/:id',
    summary: "Change a name-only player's name and level",
  },
  mergeNameOnlyPlayer: {
    method: 'POST',
    path: '/name-only-players/:id/merge',
    summary: "Move a name-only player's places, history and balance to a member's account",
    params: idParamsSchema,
    body: z.object({ userId: idSchema }),
    response: emptySchema,
  },
} satisfies EndpointMap;
