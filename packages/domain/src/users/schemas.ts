import { z } from 'zod';
import { idSchema, nameSchema } from '../api/schemas';
import { LOCALES } from '../common';
import { AVATAR_IDS } from './avatars';

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 7;
export const DEFAULT_LEVEL = 3;

export const levelSchema = z.int().min(MIN_LEVEL).max(MAX_LEVEL);

/** What people who share a group or a game see of each other. */
export const personSchema = z.object({
  id: idSchema,
  /** Only an `account` can sign in; a `deleted` person has an empty name. */
  kind: z.enum(['account', 'nameOnly', 'guest', 'deleted']),
  displayName: z.string(),
  level: levelSchema,
  avatarId: z.enum(AVATAR_IDS).nullable(),
  /** Relative to the API's base address; reading it needs the bearer token. */
  photoUrl: z.string().nullable(),
});

/** The signed-in account. `displayName` is empty until the profile is created. */
export const accountSchema = personSchema.extend({
  email: z.string().nullable(),
  role: z.enum(['player', 'club']),
  look: z.literal([1, 2, 3, 4, 5]),
  locale: z.enum(LOCALES),
  pushToken: z.string().nullable(),
});

export const profileSchema = accountSchema
  .pick({ level: true, avatarId: true, role: true })
  .extend({ displayName: nameSchema });

export type Person = z.output<typeof personSchema>;
export type Account = z.output<typeof accountSchema>;
