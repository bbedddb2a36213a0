import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import { emptySchema } from '../api/schemas';
import { LOCALES } from '../common';
import { emailSchema, signInCodeSchema } from '../input/schemas';
import { accountSchema } from '../users/schemas';

const credentialsSchema = z.object({ token: z.string(), user: accountSchema });

export type Credentials = z.output<typeof credentialsSchema>;

/** What the app needs to ask the identity provider for an ID token. */
const authorizationRequestSchema = z.object({
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
  clientId: z.string(),
  nonce: z.string(),
});

export type AuthorizationRequest = z.output<typeof authorizationRequestSchema>;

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
  startExternalSignIn: {
    method: 'POST',
    path: '/auth/external/nonce',
    summary: 'Issue the one-use nonce that an ID token must carry',
    response: authorizationRequestSchema,
  },
  finishExternalSignIn: {
    method: 'POST',
    path: '/auth/external',
    summary: "Exchange the identity provider's ID token for a token",
    body: z.object({ idToken: z.string().min(1) }),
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
