import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { createPageSchema, idParamsSchema, idSchema } from '../api/schemas';
import { LIMITS } from '../common';
import { MAX_PER_COURT } from '../rules/schemas';
import { drawRoundSchema, drawSchema, drawSwapSchema } from './schemas';

const drawCommandEndpoint = {
  method: 'POST',
  params: idParamsSchema,
  response: drawSchema,
} as const;

const drawVersionSchema = drawSchema.pick({ round: true, version: true });

export const drawEndpoints = {
  listDraws: {
    method: 'GET',
    path: '/sessions/:id/draw',
    summary: 'List the rounds of a session that have been drawn',
    params: idParamsSchema,
    response: createPageSchema(drawSchema),
    topics: ['draw', 'session'],
    isCachedOffline: true,
  },
  createDraw: {
    ...drawCommandEndpoint,
    path: '/sessions/:id/draw',
    summary: 'Draw a round, replacing its last draw; drawing round 1 discards round 2',
    body: z.object({
      round: drawRoundSchema.default(1),
      /** The place holders to draw. By default all in round 1, and those present in round 2. */
      userIds: z
        .array(idSchema)
        .max(LIMITS.sessionCourts * MAX_PER_COURT)
        .optional(),
    }),
  },
  swapDrawPlayers: {
    ...drawCommandEndpoint,
    path: '/sessions/:id/draw/swap',
    summary: 'Swap two players; 409 if version is not the current one',
    body: drawVersionSchema.extend({ userIds: drawSwapSchema }),
  },
  undoDrawSwap: {
    ...drawCommandEndpoint,
    path: '/sessions/:id/draw/undo',
    summary: 'Undo the last swap; 409 if version is not the current one',
    body: drawVersionSchema,
  },
} satisfies EndpointMap;
