import type { ErrorMap } from '../api/definitions';

export const authErrors = {
  sign_in_code_rejected: {
    status: 401,
    message: 'The sign-in code is wrong, expired, already used or out of attempts.',
  },
  id_token_rejected: {
    status: 401,
    message: "The ID token's signature, issuer, audience, expiry or nonce is not valid.",
  },
  external_sign_in_disabled: { status: 401, message: 'The server has no identity provider.' },
  identity_provider_unavailable: { status: 503, message: 'The identity provider did not answer.' },
  mail_unavailable: { status: 503, message: 'The SMTP server did not accept the message.' },
} satisfies ErrorMap;
