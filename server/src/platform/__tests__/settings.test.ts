import { expect, it } from 'vitest';
import { readSettings } from '../settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://arba@db.example/arba',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Arba <arba@example.com>',
  PUBLIC_URL: 'https://arba.example/',
  AUTH_SECRET: 'x'.repeat(32),
};

it('names every required variable that is missing', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `${name}: is not set`);

  expect(readSettings({}).error.split('\n')).toEqual(expectedLines);
});

it('defaults to loopback, no trusted proxy and no identity provider', () => {
  expect(readSettings(REQUIRED_VARIABLES).value).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    identityProvider: null,
  });
});

it("defaults the operator's address to that of MAIL_FROM", () => {
  expect(readSettings(REQUIRED_VARIABLES).value.operatorEmail).toBe('arba@example.com');
});

it('treats an empty variable as unset', () => {
  expect(readSettings({ ...REQUIRED_VARIABLES, PORT: '' }).value.port).toBe(3000);
});

it.each([
  ['DATABASE_URL', 'mysql://db.example'],
  ['PUBLIC_URL', 'https://arba.example/app'],
  ['AUTH_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['OIDC_ISSUER', 'id.example'],
])('names %s when it is %j', (name, value) => {
  expect(readSettings({ ...REQUIRED_VARIABLES, [name]: value }).error).toMatch(`${name}: must`);
});

it('names the missing half of the identity provider settings', () => {
  const result = readSettings({ ...REQUIRED_VARIABLES, OIDC_ISSUER: 'https://id.example' });

  expect(result.error).toBe('OIDC_CLIENT_ID: is not set');
});
