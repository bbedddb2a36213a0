import { describe, expect, it } from 'vitest';
import typedValues from '../../../../../test/fixtures/cases/typed-values.json';
import { parseInviteCode } from '../..';

const CODE = 'K7M2QX9PTA';

describe('parseInviteCode', () => {
  it.each(typedValues.inviteCodes)('reads the case %j', (text, expected) => {
    const result = parseInviteCode(text as string);
    expect(result.ok ? result.value : null).toBe(expected);
  });

  it.each([
    ['a code typed in groups', 'k7m2q-x9pta'],
    ['a link with a query', `https://arba.example/join/${CODE}?utm_source=chat`],
    ['a link in lower case with a trailing slash', 'https://arba.example/join/k7m2qx9pta/'],
    ['direction marks', `\u200f\u2068${CODE}\u2069`],
    ['Arabic-Indic digits', 'K٧M٢QX٩PTA'],
    ['a code in a sentence', `The code is ${CODE}, see you there`],
    ['the same link twice', `arba://join/${CODE} or https://arba.example/join/${CODE}`],
  ])('reads %s', (_, text) => {
    expect(parseInviteCode(text)).toEqual({ ok: true, value: CODE });
  });

  it.each([
    ['a truncated link', 'https://arba.example/join/K7M2QX9PT'],
    ['an overlong code', `https://arba.example/join/${CODE}B`],
    ['a ten-letter word in a sentence', 'see you on WEDNESDAYS at seven'],
  ])('refuses %s', (_, text) => {
    expect(parseInviteCode(text)).toEqual({ ok: false, error: 'invite_code_malformed' });
  });

  it('reports two different codes as ambiguous', () => {
    expect(parseInviteCode(`arba://join/${CODE} arba://join/B3C4D5E6F7`)).toEqual({
      ok: false,
      error: 'invite_code_ambiguous',
    });
  });
});
