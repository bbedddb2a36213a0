import type { ErrorMap } from '../api/definitions';

export const authErrors = {
  sign_in_code_rejected: {
    status: 401,
    message: 'The sign-in code is wrong, expired, already used or out of attempts.',
  },
  mail_unavailable: { status: 503, message: 'The SMTP server did not accept the message.' },
} satisfies ErrorMap;
