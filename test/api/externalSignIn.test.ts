import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { addMinutesTo } from '@arba/domain';
import { SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { startIdentityProvider } from '../../dev/identity/identityProvider';
import { createApiClient } from '../../dev/support/apiClient';
import { reservePort } from '../support/reservePort';
import { TEST_START } from '../support/testClock';
import { setUpServer } from './setUpServer';

const START_SECONDS = Date.parse(TEST_START) / 1_000;

// The server starts first, so every test also shows that it recovers from a provider outage.
const providerPort = await reservePort();
const variables = { OIDC_ISSUER: `http://127.0.0.1:${providerPort}`, OIDC_CLIENT_ID: 'arba' };
const server = await setUpServer({ variables: { ...variables, LOG_LEVEL: 'silent' } });
const responseDuringOutage = await server.visitor.request('startExternalSignIn');
const provider = await startIdentityProvider(providerPort);
afterAll(() => provider.close());

async function createClaims(overrides = {}) {
  const { nonce } = await server.visitor.call('startExternalSignIn');
  return {
    iss: variables.OIDC_ISSUER,
    aud: variables.OIDC_CLIENT_ID,
    sub: randomUUID(),
    exp: START_SECONDS + 3_600,
    email: `${randomUUID()}@example.com`,
    email_verified: true,
    nonce,
    ...overrides,
  };
}

async function createIdToken(overrides = {}, key = provider.signingKey) {
  return new SignJWT(await createClaims(overrides)).setProtectedHeader({ alg: 'RS256' }).sign(key);
}

function sendIdToken(idToken: string) {
  return server.visitor.request('finishExternalSignIn', { body: { idToken } });
}

async function signIn(overrides = {}) {
  const idToken = await createIdToken(overrides);
  return server.visitor.call('finishExternalSignIn', { body: { idToken } });
}

it('answers 503 while the provider is down', () => {
  expect(responseDuringOutage).toMatchObject({
    status: 503,
    data: { code: 'identity_provider_unavailable' },
  });
});

describe('a valid ID token', () => {
  it('gives a token for a new account', async () => {
    const { token } = await signIn({ email: 'noor@example.com' });

    const account = await createApiClient(server.origin, token).call('getMe');

    expect(account).toMatchObject({ email: 'noor@example.com', displayName: '' });
  });

  it('joins the account that has its verified address', async () => {
    const owner = await server.createUser();

    const { user } = await signIn({ email: owner.email.toUpperCase() });

    expect(user.id).toBe(owner.id);
  });

  it.each([false, 'false', undefined])(
    'is left unlinked when email_verified is %j',
    async (claim) => {
      const owner = await server.createUser();

      const { user } = await signIn({ email: owner.email, email_verified: claim });

      expect(user).toMatchObject({ id: expect.not.stringMatching(owner.id), email: null });
    },
  );

  it('reaches the same account after the address changes at the provider', async () => {
    const sub = randomUUID();
    const first = await signIn({ sub });

    const second = await signIn({ sub });

    expect(second.user.id).toBe(first.user.id);
  });

  it('creates one account when its subject signs in twice at once', async () => {
    const claims = { sub: randomUUID(), email_verified: false };

    const [first, second] = await Promise.all([signIn(claims), signIn(claims)]);

    expect(second.user.id).toBe(first.user.id);
  });
});

describe('an ID token is refused', () => {
  const REFUSAL = { status: 401, data: { code: 'id_token_rejected' } };

  it.each([
    ['has expired', { exp: START_SECONDS - 60 }],
    ['has no expiry', { exp: undefined }],
    ['is for another audience', { aud: 'another-app' }],
    ['is from another issuer', { iss: 'https://issuer.example' }],
    ['has no subject', { sub: undefined }],
    ['has no nonce', { nonce: undefined }],
    ['has a nonce that the server did not issue', { nonce: 'unknown' }],
  ])('when it %s', async (_, overrides) => {
    expect(await sendIdToken(await createIdToken(overrides))).toMatchObject(REFUSAL);
  });

  it('when it is replayed', async () => {
    const idToken = await createIdToken();
    await server.visitor.call('finishExternalSignIn', { body: { idToken } });

    expect(await sendIdToken(idToken)).toMatchObject(REFUSAL);
  });

  it('when its nonce has expired', async () => {
    const idToken = await createIdToken();
    server.clock.setNow(addMinutesTo(TEST_START, 31));

    expect(await sendIdToken(idToken)).toMatchObject(REFUSAL);
  });

  it('when another key signed it', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2_048 });

    expect(await sendIdToken(await createIdToken({}, privateKey))).toMatchObject(REFUSAL);
  });

  it('when it is unsigned', async () => {
    const idToken = new UnsecuredJWT(await createClaims()).encode();

    expect(await sendIdToken(idToken)).toMatchObject(REFUSAL);
  });

  it('when it is not a JWT', async () => {
    expect(await sendIdToken('not a token')).toMatchObject(REFUSAL);
  });
});
