import type { AuthorizationRequest } from '@arba/domain';

/** The app route that the identity provider redirects to. */
export const SIGN_IN_CALLBACK_PATH = 'auth/callback';

export interface IdentityBrowser {
  /** Signs in at the identity provider. Resolves to its ID token, or to null if the user cancels. */
  requestIdToken(request: AuthorizationRequest): Promise<string | null>;
}
