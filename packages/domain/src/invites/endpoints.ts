import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { createPageSchema, idParamsSchema, instantSchema, pageQuerySchema } from '../api/schemas';
import { inviteCodeSchema } from '../input/schemas';
import { previewInviteRoute } from './routes';
import { inviteDestinationSchema, invitePreviewSchema, inviteSchema } from './schemas';

const codeParamsSchema = z.object({ code: inviteCodeSchema });

const createInviteEndpoint = {
  method: 'POST',
  params: idParamsSchema,
  body: z.object({ expiresAt: instantSchema.nullable().default(null) }),
  response: inviteSchema,
} as const;

const listInvitesEndpoint = {
  method: 'GET',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(inviteSchema),
  topics: ['invite'],
} as const;

export const inviteEndpoints = {
  createGroupInvite: {
    ...createInviteEndpoint,
    path: '/groups/:id/invites',
    summary: 'Create an invite link for a group',
  },
  listGroupInvites: {
    ...listInvitesEndpoint,
    path: '/groups/:id/invites',
    summary: "List a group's valid invites, newest first",
  },
  createGameInvite: {
    ...createInviteEndpoint,
    path: '/sessions/:id/invites',
    summary: 'Create an invite link for a friend game',
  },
  listGameInvites: {
    ...listInvitesEndpoint,
    path: '/sessions/:id/invites',
    summary: "List a friend game's valid invites, newest first",
  },
  createClubInvite: {
    ...createInviteEndpoint,
    path: '/clubs/:id/invites',
    summary: "Create an invite link for a club's staff",
  },
  listClubInvites: {
    ...listInvitesEndpoint,
    path: '/clubs/:id/invites',
    summary: "List a club's valid staff invites, newest first",
  },
  createPersonalInvite: {
    ...createInviteEndpoint,
    path: '/name-only-players/:id/invites',
    summary: "Create the link that claims a name-only player's record",
  },
  listPersonalInvites: {
    ...listInvitesEndpoint,
    path: '/name-only-players/:id/invites',
    summary: "List a name-only player's valid personal invites, newest first",
  },
  previewInvite: {
    ...previewInviteRoute,
    summary: 'Read what an invite is for, without signing in; 410 if it is revoked or expired',
    params: codeParamsSchema,
    response: invitePreviewSchema,
  },
  getInviteDestination: {
    method: 'GET',
    path: '/invites/:code/destination',
    summary: 'Read where an invite leads, and whether the caller already belongs there',
    params: codeParamsSchema,
    response: inviteDestinationSchema.extend({ isMember: z.boolean() }),
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/:code/accept',
    summary: 'Accept an invite; 410 if it is revoked or expired',
    params: codeParamsSchema,
    response: inviteDestinationSchema,
  },
  revokeInvite: {
    method: 'POST',
    path: '/invites/:code/revoke',
    summary: 'Revoke an invite',
    params: codeParamsSchema,
    response: inviteSchema,
  },
} satisfies EndpointMap;
