import { expect, it } from 'vitest';
import { phoneSchema } from '@arba/domain';

it.each([
  ['\u202a+971 50 123\u20114567\u202c', '+971501234567'],
  ['(04) 123.4567', '041234567'],
  ['٠٥٠١٢٣٤٥٦٧', '0501234567'],
  [' ', ''],
])('reads the phone number %j', (text, expected) => {
  expect(phoneSchema.parse(text)).toBe(expected);
});

it.each(['call Ali', '0501234567 / 0507654321', '123'])('refuses the phone number %j', (text) => {
  expect(phoneSchema.safeParse(text).success).toBe(false);
});
