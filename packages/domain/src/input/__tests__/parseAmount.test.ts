import { expect, it } from 'vitest';
import typedValues from '../../../../../test/fixtures/cases/typed-values.json';
import { parseAmount } from '../parseAmount';

it.each(typedValues.amountsInFils)('reads %j as %j fils', (text, expectedFils) => {
  const result = parseAmount(String(text));

  expect(result.ok ? result.value : null).toBe(expectedFils);
});

it.each([
  ['1.200', 'amount_ambiguous'],
  ['-5', 'amount_negative'],
  ['1e3', 'amount_invalid'],
  ['', 'required'],
  ['100001', 'amount_too_large'],
])('refuses %j with %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ ok: false, error });
});
