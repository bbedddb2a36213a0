import type { ErrorMap } from '../api/definitions';

export const inputErrors = {
  amount_invalid: { status: 400, message: 'The text is not an amount in dirhams.' },
  amount_negative: { status: 400, message: 'The amount is negative.' },
  amount_ambiguous: {
    status: 400,
    message: 'The dot could be a decimal point or a thousands separator.',
  },
  amount_too_large: { status: 400, message: 'The amount is above the limit.' },
  time_invalid: { status: 400, message: 'The text is not a time of day.' },
  email_invalid: { status: 400, message: 'The text is not an e-mail address.' },
  sign_in_code_malformed: { status: 400, message: 'A sign-in code has 6 digits.' },
  invite_code_malformed: { status: 400, message: 'The text holds no 10-character invite code.' },
  invite_code_ambiguous: { status: 400, message: 'The text holds more than one invite code.' },
} satisfies ErrorMap;

export type InputErrorCode = keyof typeof inputErrors | 'required';
