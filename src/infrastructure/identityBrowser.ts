import { AuthRequest, Prompt, exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';
import { SIGN_IN_CALLBACK_PATH, type IdentityBrowser } from '@/core/identityBrowser';

/** OpenID Connect's code flow with PKCE, in the system browser or, on the web, in a pop-up. */
export const identityBrowser: IdentityBrowser = {
  async requestIdToken({ clientId, nonce, ...discovery }) {
    const redirectUri = makeRedirectUri({ path: SIGN_IN_CALLBACK_PATH });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      // On a club's shared tablet, the provider must not sign the previous person in again.
      prompt: Prompt.Login,
      extraParams: { nonce },
    });
    const result = await request.promptAsync(discovery);
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const { code = '' } = result.params;
    const extraParams = { code_verifier: request.codeVerifier ?? '' };
    const tokens = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery);
    if (!tokens.idToken) throw new Error('The token response has no id_token.');
    return tokens.idToken;
  },
};
