import { randomUUID, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import type { TestServer } from '../testServer';

interface Issuer {
  url: string;
  signingKey: KeyObject;
}

/** A code or a nonce works once, so each of these endpoints has a function that makes a new input. */
export function getSignInInputFactories({ visitor, mailbox, clock }: TestServer, issuer: Issuer) {
  const createEmail = () => `${randomUUID()}@example.org`;
  return {
    requestEmailCode: () => ({ body: { email: createEmail() } }),

    async verifyEmailCode() {
      const email = createEmail();
      await visitor.call('requestEmailCode', { body: { email } });
      const { subject } = mailbox.messages.find((mail) => mail.recipient === email);
      return { body: { email, code: subject.match(/\d{6}/)[0] } };
    },

    async finishExternalSignIn() {
      const { nonce, clientId } = await visitor.call('startExternalSignIn');
      const exp = Date.parse(clock.getNow()) / 1_000 + 3_600;
      const claims = { iss: issuer.url, aud: clientId, sub: randomUUID(), exp, nonce };
      const jwt = new SignJWT(claims).setProtectedHeader({ alg: 'RS256' });
      return { body: { idToken: await jwt.sign(issuer.signingKey) } };
    },
  };
}
