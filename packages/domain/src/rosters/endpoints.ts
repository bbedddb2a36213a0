import { z } from 'zod';

import type { EndpointMap } from '../api/definitions';
import { idParamsSchema, nameSchema } from '../api/schemas';
import { sessionCommandEndpoint } from '../sessions/endpoints';
import {
  MAX_ROSTER_ENTRIES,
  listSnapshotSchema,
  nameCandidateSchema,
  rosterEntriesSchema,
} from './schemas';

export const rosterEndpoints = {
  findRosterCandidates: {
    method: 'POST',
    path: '/sessions/:id/roster/candidates',
    summary: 'Find, for each of names, the members and listed guests who could be meant',
    params: idParamsSchema,
    body: z.object({ names: z.array(nameSchema).max(MAX_ROSTER_ENTRIES) }),
    response: z.object({ candidates: z.array(z.array(nameCandidateSchema)) }),
  },
  applyRoster: {
    ...sessionCommandEndpoint,
    method: 'PUT',
    path: '/sessions/:id/roster',
    summary: "Replace a session's list, creating its new players; 409 unless it is reviewedList",
    body: z.object({ reviewedList: listSnapshotSchema, entries: rosterEntriesSchema }),
  },
  getSessionLink: {
    method: 'GET',
    path: '/sessions/:id/link',
    summary: 'Read the address at which members open a session',
    params: idParamsSchema,
    response: z.object({ url: z.string() }),
    isCachedOffline: true,
  },
} satisfies EndpointMap;
