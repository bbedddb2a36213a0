import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../api/schemas';
import { LIMITS } from '../common';
import { normalizeLine } from '../input/normalize';
import { personSchema } from '../users/schemas';
import { memberSchema } from './schemas';

export const memberEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/groups/:id/members',
    summary: "List a group's members, admins first, then by name; search ignores case and accents",
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      search: z.string().overwrite(normalizeLine).max(LIMITS.nameLength).optional(),
      kind: personSchema.shape.kind.extract(['account', 'nameOnly']).optional(),
    }),
    response: createPageSchema(memberSchema),
    topics: ['group'],
  },
} satisfies EndpointMap;
