import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import Provider, { type Configuration } from 'oidc-provider';
import { LOGIN_PATH, findAccount, serveLoginPage } from './loginPage';

const CLIENT_ID = 'arba';
const LIFETIME_SECONDS = 60 * 60;
/** The web app on any loopback port, a development build, or Expo Go. */
const REDIRECT_URI =
  /^(http:\/\/(127\.0\.0\.1|localhost):\d+\/|arba:\/\/|exp:\/\/[\w.:-]+\/--\/)auth\/callback$/;

export interface LocalIdentityProvider {
  /** The server's settings for this provider. */
  variables: { OIDC_ISSUER: string; OIDC_CLIENT_ID: string; OIDC_NAME: string };
  /** The private key of its ID tokens. */
  signingKey: KeyObject;
  close: () => Promise<void>;
}

function createConfiguration(signingKey: KeyObject): Configuration {
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        token_endpoint_auth_method: 'none',
        redirect_uris: ['http://127.0.0.1/auth/callback'],
      },
    ],
    jwks: { keys: [signingKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    pkce: { required: () => true },
    claims: { email: ['email', 'email_verified'] },
    // Puts the e-mail claims in the ID token, as the large providers do.
    conformIdTokenClaims: false,
    clientBasedCORS: () => true,
    findAccount,
    interactions: { url: () => LOGIN_PATH },
    // The library's own login, logout and error pages load a font from an outside host.
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    renderError(context, details) {
      context.body = details;
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}

/** An OpenID Connect provider on loopback that signs in any address. Port 0 picks a free port. */
export async function startIdentityProvider(port = 0): Promise<LocalIdentityProvider> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const { privateKey: signingKey } = generateKeyPairSync('rsa', { modulusLength: 2_048 });
  const provider = new Provider(issuer, createConfiguration(signingKey));
  provider.Client.prototype.redirectUriAllowed = (uri) => REDIRECT_URI.test(uri);
  serveLoginPage(provider);
  server.on('request', provider.callback());

  return {
    variables: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: CLIENT_ID, OIDC_NAME: 'Local ID' },
    signingKey,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
