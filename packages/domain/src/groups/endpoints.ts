import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { createPageSchema, idParamsSchema, nameSchema, pageQuerySchema } from '../api/schemas';
import { rulesSchema } from '../rules/schemas';
import { groupSchema } from './schemas';

export const groupEndpoints = {
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: 'Start a group; rules that are left out come from the standard template',
    body: z.object({ name: nameSchema, rules: rulesSchema.partial().optional() }),
    response: groupSchema,
  },
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: "List the caller's groups",
    query: pageQuerySchema,
    response: createPageSchema(groupSchema),
    topics: ['group'],
    isCachedOffline: true,
  },
  getGroup: {
    method: 'GET',
    path: '/groups/:id',
    summary: 'Read a group',
    params: idParamsSchema,
    response: groupSchema,
    topics: ['group'],
    isCachedOffline: true,
  },
  renameGroup: {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename a group',
    params: idParamsSchema,
    body: z.object({ name: nameSchema }),
    response: groupSchema,
  },
} satisfies EndpointMap;
