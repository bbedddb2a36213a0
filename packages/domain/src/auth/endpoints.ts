import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { emptySchema } from '../api/schemas';
import { LOCALES } from '../common';
import { emailSchema, signInCodeSchema } from '../input/schemas';
import { accountSchema } from '../users/schemas';

export const credentialsSchema = z.object({ token: z.string(), user: accountSchema });

export type Credentials = z.output<typeof credentialsSchema>;

export const authEndpoints = {
  requestEmailCode: {
    method: 'POST',
    path: '/auth/email-code',
    summary: 'E-mail a sign-in code',
    body: z.object({ email: emailSchema, locale: z.enum(LOCALES).default('en') }),
    response: emptySchema,
  },
  verifyEmailCode: {
    method: 'POST',
    path: '/auth/email-code/verify',
    summary: 'Exchange a sign-in code for a token',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: credentialsSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token, or every token of the account',
    body: z.object({ everywhere: z.boolean().default(false) }),
    response: emptySchema,
  },
} satisfies EndpointMap;
