import type { EndpointMap } from '../api/definitions';
import { createPageSchema, pageQuerySchema } from '../api/schemas';
import { pastSessionSchema, reliabilitySchema } from './schemas';

export const historyEndpoints = {
  listMyHistory: {
    method: 'GET',
    path: '/me/history',
    summary: "List the caller's finished sessions with their own charges, newest first",
    query: pageQuerySchema,
    response: createPageSchema(pastSessionSchema),
    topics: ['ledger'],
    isCachedOffline: true,
  },
  getMyReliability: {
    method: 'GET',
    path: '/me/reliability',
    summary: "Read the caller's reliability and the sessions that it counts",
    response: reliabilitySchema.extend({ sessions: pastSessionSchema.array() }),
    topics: ['ledger'],
    isCachedOffline: true,
  },
} satisfies EndpointMap;
