import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { rulesSchema } from '../rules/schemas';

/** What an invite admits to: a group, a friend game or a club's staff. Exactly one id is set. */
export const inviteDestinationSchema = z.object({
  groupId: idSchema.nullable(),
  sessionId: idSchema.nullable(),
  clubId: idSchema.nullable(),
});

export const inviteSchema = inviteDestinationSchema.extend({
  code: z.string(),
  url: z.string(),
  /** Set on a personal invite: the name-only player whose record it claims. */
  playerId: idSchema.nullable(),
  createdBy: idSchema,
  createdAt: instantSchema,
  revoked: z.boolean(),
  expiresAt: instantSchema.nullable(),
});

const previewBaseSchema = z.object({
  inviterName: z.string(),
  /** Set on a personal invite. */
  playerName: z.string().nullable(),
});

/** What anyone who holds a valid code may know before signing in. */
export const invitePreviewSchema = z.discriminatedUnion('type', [
  previewBaseSchema.extend({
    type: z.literal('group'),
    groupName: z.string(),
    memberCount: z.int(),
    rules: rulesSchema,
  }),
  previewBaseSchema.extend({
    type: z.literal('game'),
    clubName: z.string(),
    start: instantSchema,
    rules: rulesSchema,
  }),
  previewBaseSchema.extend({ type: z.literal('club'), clubName: z.string() }),
]);

export type InviteDestination = z.output<typeof inviteDestinationSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type InvitePreview = z.output<typeof invitePreviewSchema>;
