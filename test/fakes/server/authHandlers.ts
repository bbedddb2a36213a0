import { randomInt } from 'node:crypto';
import { parseEmail } from '@arba/domain';
import { RefusalError, insertUser, issueToken, type FakeState, type Handlers } from './state';

function signIn(state: FakeState, email: string) {
  const user =
    [...state.users.values()].find((candidate) => candidate.email === email) ??
    insertUser(state, { email });
  return { token: issueToken(state, user.id), user };
}

/** The calls that need no token. */
export const signInHandlers: Handlers = {
  requestEmailCode(state, { body }) {
    state.signInCodesByEmail.set(body.email, String(randomInt(100_000, 1_000_000)));
    return {};
  },
  verifyEmailCode(state, { body }) {
    if (state.signInCodesByEmail.get(body.email) !== body.code) {
      throw new RefusalError('sign_in_code_rejected');
    }
    state.signInCodesByEmail.delete(body.email);
    return signIn(state, body.email);
  },
  getServerInfo: () => ({ operatorEmail: 'arba@example.com', identityProviderName: 'Example ID' }),
  startExternalSignIn: () => ({
    authorizationEndpoint: 'https://id.example/auth',
    tokenEndpoint: 'https://id.example/token',
    clientId: 'arba',
    nonce: 'nonce',
  }),
  /** The fake's ID token is the verified address itself. */
  finishExternalSignIn(state, { body }) {
    const email = parseEmail(body.idToken);
    if (!email.ok) throw new RefusalError('id_token_rejected');
    return signIn(state, email.value);
  },
};

export const accountHandlers: Handlers = {
  getMe: (state, { userId }) => state.users.get(userId),
  updateMe: (state, { userId, body }) => Object.assign(state.users.get(userId), body),
  signOut(state, { userId, token, body }) {
    for (const [issuedToken, ownerId] of state.userIdsByToken) {
      const isRevoked = body.everywhere ? ownerId === userId : issuedToken === token;
      if (isRevoked) state.userIdsByToken.delete(issuedToken);
    }
    return {};
  },
};
