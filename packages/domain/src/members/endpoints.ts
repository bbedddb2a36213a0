import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../api/schemas';
import { LIMITS } from '../common';
import { normalizeLine } from '../input/normalize';
import { personSchema } from '../users/schemas';
import { memberSchema } from './schemas';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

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
  changeMemberRole: {
    method: 'PATCH',
    path: '/groups/:id/members/:userId',
    summary: "Change a member's role",
    params: memberParamsSchema,
    body: memberSchema.pick({ role: true }),
    response: emptySchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member from the group and, free of charge, from its coming sessions',
    params: memberParamsSchema,
    response: emptySchema,
  },
  handOverGroup: {
    method: 'POST',
    path: '/groups/:id/hand-over',
    summary: 'Make another member the owner; the previous owner stays an admin',
    params: idParamsSchema,
    body: memberSchema.pick({ userId: true }),
    response: emptySchema,
  },
  previewLeavingGroup: {
    method: 'GET',
    path: '/groups/:id/leave',
    summary: 'Read what leaving the group now would mean for the caller',
    params: idParamsSchema,
    response: z.object({
      mustHandOver: z.boolean(),
      /** The coming sessions that list the caller or one of their guests. */
      sessionCount: z.int(),
      feeAtStakeFils: z.int(),
    }),
    topics: ['group', 'session'],
  },
  leaveGroup: {
    method: 'POST',
    path: '/groups/:id/leave',
    summary: 'Leave the group and drop out of its coming sessions; debts and history stay',
    params: idParamsSchema,
    response: emptySchema,
  },
} satisfies EndpointMap;
