import { randomUUID } from 'node:crypto';
import { addMinutesTo, createRange } from '@arba/domain';
import { TokenService } from '@arba/server/platform/auth/token.service';
import { bootstrap, readSettings } from '@arba/server/bootstrap';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/support/apiClient';
import typedValues from '../fixtures/cases/typed-values.json';
import { findTablesContaining } from '../support/databaseSearch';
import { readSignInCode } from '../support/signInCode';
import { TEST_START } from '../support/testClock';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const DAY_MIN = 24 * 60;

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email = createEmail()) {
  await server.visitor.call('requestEmailCode', { body: { email } });
  return { email, code: readSignInCode(server.mailbox, email.trim().toLowerCase()) };
}

function verifyCode(body: { email: string; code: string }) {
  return server.visitor.request('verifyEmailCode', { body });
}

function submitWrongCodes({ email, code }: { email: string; code: string }, guessCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(createRange(1, guessCount).map(() => verifyCode({ email, code: wrongCode })));
}

async function signIn(email?: string) {
  const { token, user } = (await verifyCode(await requestCode(email))).data;
  return { token, user, ...createApiClient(server.origin, token) };
}

describe('a sign-in code', () => {
  it.each([
    [9, 200],
    [11, 401],
  ])('entered after %i minutes answers %i', async (minutes, expectedStatus) => {
    const entry = await requestCode();
    server.clock.setNow(addMinutesTo(TEST_START, minutes));

    expect((await verifyCode(entry)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('entered after %i wrong tries answers %i', async (guessCount, expectedStatus) => {
    const entry = await requestCode();
    await submitWrongCodes(entry, guessCount);

    expect((await verifyCode(entry)).status).toBe(expectedStatus);
  });

  it('works once, also when it is sent several times at once', async () => {
    const entry = await requestCode();

    const responses = await Promise.all([verifyCode(entry), verifyCode(entry), verifyCode(entry)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
  });

  it('may be typed in Arabic digits with a space', async () => {
    const { email, code } = await requestCode();
    const digits = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

    const response = await verifyCode({ email, code: `${digits.slice(0, 3)} ${digits.slice(3)}` });

    expect(response.status).toBe(200);
  });

  it('is stored hashed, as is its address', async () => {
    const { email, code } = await requestCode();

    expect(await findTablesContaining(server, code)).not.toContain('public.sign_in_codes');
    expect(await findTablesContaining(server, email)).toEqual([]);
  });
});

describe('asking for a code', () => {
  it.each(typedValues.emails.filter(([, expected]) => expected))(
    'for %j signs in as %j',
    async (typed, expectedEmail) => {
      expect((await signIn(typed)).user.email).toBe(expectedEmail);
    },
  );

  it('gets the same answer whether or not the address has an account', async () => {
    const user = await server.createUser();

    const [known, unknown] = await Promise.all(
      [user.email, createEmail()].map((email) =>
        server.visitor.request('requestEmailCode', { body: { email } }),
      ),
    );

    expect([known.status, known.data]).toEqual([unknown.status, unknown.data]);
  });

  it('is limited to 6 an hour for an address, counted across servers', async () => {
    const { app } = await bootstrap({
      settings: readSettings(server.getVariables(0)).value,
      clock: server.clock,
    });
    onTestFinished(() => app.close());
    const visitors = [server.visitor, createApiClient(await app.getUrl())];
    const body = { email: createEmail() };

    const responses = await Promise.all(
      createRange(1, 7).map((index) => visitors[index % 2].request('requestEmailCode', { body })),
    );

    expect(responses.filter((response) => response.status !== 200)).toMatchObject([
      { status: 429, data: { params: { limit: 6 } } },
    ]);
  });
});

describe('a token', () => {
  it('is stored hashed', async () => {
    const { token } = await signIn();

    expect(await findTablesContaining(server, token)).toEqual([]);
  });

  it('names its own account when it is checked in one batch with others', async () => {
    const [first, second] = [await signIn(), await signIn()];
    const tokens = [second.token, 'unknown', first.token, second.token];

    const outcomes = await Promise.allSettled(
      tokens.map((token) => server.app.get(TokenService).authenticateToken(token)),
    );

    expect(outcomes).toMatchObject([
      { value: { userId: second.user.id } },
      { reason: { status: 401 } },
      { value: { userId: first.user.id } },
      { value: { userId: second.user.id } },
    ]);
  });

  it('expires after 90 days without use', async () => {
    const device = await signIn();
    server.clock.setNow(addMinutesTo(TEST_START, 91 * DAY_MIN));

    expect((await device.request('getMe')).status).toBe(401);
  });

  it('is renewed by use', async () => {
    const device = await signIn();
    server.clock.setNow(addMinutesTo(TEST_START, 60 * DAY_MIN));
    await device.call('getMe');
    server.clock.setNow(addMinutesTo(TEST_START, 120 * DAY_MIN));

    expect((await device.request('getMe')).status).toBe(200);
  });

  it.each([
    [false, [401, 200]],
    [true, [401, 401]],
  ])('is revoked by signing out with everywhere=%s', async (everywhere, expectedStatuses) => {
    const phone = await signIn();
    const tablet = await signIn(phone.user.email);

    await phone.call('signOut', { body: { everywhere } });

    const responses = await Promise.all([phone.request('getMe'), tablet.request('getMe')]);
    expect(responses.map((response) => response.status)).toEqual(expectedStatuses);
  });
});
