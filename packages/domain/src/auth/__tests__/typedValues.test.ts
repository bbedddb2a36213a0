import { expect, it } from 'vitest';
import typedValues from '../../../../../test/fixtures/cases/typed-values.json';
import { describeIssue } from '../../api/issues';
import { authEndpoints } from '../endpoints';

const { email: emailSchema, code: codeSchema } = authEndpoints.verifyEmailCode.body.shape;

/** The parsed value, or the code of the refusal. */
function parseField(schema: typeof emailSchema, text: string) {
  const { data, error } = schema.safeParse(text);
  return data ?? describeIssue(error.issues[0]).code;
}

it.each(typedValues.emails)('reads the e-mail address %j as %j', (text, expected) => {
  expect(parseField(emailSchema, text)).toBe(expected ?? 'email_invalid');
});

it.each(typedValues.signInCodes)('reads the sign-in code %j as %j', (text, expected) => {
  expect(parseField(codeSchema, text)).toBe(expected ?? 'sign_in_code_malformed');
});
