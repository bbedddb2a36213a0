import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { idParamsSchema, instantSchema } from '../api/schemas';
import { inviteCodeSchema } from '../input/schemas';
import { inviteSchema } from './schemas';

const codeParamsSchema = z.object({ code: inviteCodeSchema });

export const inviteEndpoints = {
  createGroupInvite: {
    method: 'POST',
    path: '/groups/:id/invites',
    summary: 'Create an invite link for a group',
    params: idParamsSchema,
    body: z.object({ expiresAt: instantSchema.nullable().default(null) }),
    response: inviteSchema,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/:code/accept',
    summary: 'Accept an invite',
    params: codeParamsSchema,
    response: inviteSchema.pick({ groupId: true }),
  },
  revokeInvite: {
    method: 'POST',
    path: '/invites/:code/revoke',
    summary: 'Revoke an invite',
    params: codeParamsSchema,
    response: inviteSchema,
  },
} satisfies EndpointMap;
