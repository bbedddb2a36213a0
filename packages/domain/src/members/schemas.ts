import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { groupRoleSchema } from '../groups/schemas';
import { reliabilitySchema } from '../history/schemas';
import { personSchema } from '../users/schemas';

export const memberSchema = z.object({
  groupId: idSchema,
  userId: idSchema,
  role: groupRoleSchema,
  joinedAt: instantSchema,
  user: personSchema,
  /** Null unless the caller is an admin. */
  reliability: reliabilitySchema.nullable(),
});

export type Member = z.output<typeof memberSchema>;
