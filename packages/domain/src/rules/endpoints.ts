import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { emptySchema, idParamsSchema } from '../api/schemas';
import { rulesSchema } from './schemas';

export const rulesEndpoints = {
  updateGroupRules: {
    method: 'PUT',
    path: '/groups/:id/rules',
    summary: 'Set the rules for new sessions, and count the open sessions that have other rules',
    params: idParamsSchema,
    body: rulesSchema,
    response: z.object({ outdatedSessionCount: z.int() }),
  },
  applyGroupRules: {
    method: 'POST',
    path: '/groups/:id/rules/apply',
    summary: "Apply the group's rules to its sessions that are before their cut-off",
    params: idParamsSchema,
    response: emptySchema,
  },
} satisfies EndpointMap;
