import { z } from 'zod';
import { nameSchema } from '../api/schemas';
import { levelSchema } from '../users/schemas';

export const nameOnlyPlayerSchema = z.object({ displayName: nameSchema, level: levelSchema });

export type NameOnlyPlayerDetails = z.output<typeof nameOnlyPlayerSchema>;

/** Where a name-only player belongs. The `sessionId` of a group session resolves to its group. */
export type PlayerScope = { groupId: string } | { sessionId: string };
