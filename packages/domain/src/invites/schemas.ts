import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';

export const inviteSchema = z.object({
  code: z.string(),
  url: z.string(),
  groupId: idSchema,
  createdBy: idSchema,
  createdAt: instantSchema,
  revoked: z.boolean(),
  expiresAt: instantSchema.nullable(),
});

export type Invite = z.output<typeof inviteSchema>;
