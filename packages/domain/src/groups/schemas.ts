import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { rulesSchema } from '../rules/schemas';

export const groupRoleSchema = z.enum(['player', 'admin']);

export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  rulesId: idSchema,
  rules: rulesSchema,
  createdAt: instantSchema,
  memberCount: z.int(),
  /** The caller's role. */
  role: groupRoleSchema,
});

export type GroupRole = z.output<typeof groupRoleSchema>;
export type Group = z.output<typeof groupSchema>;
