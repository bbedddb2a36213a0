import type { AuthorizationRequest } from '@arba/domain';

export interface IdentityBrowser {
  /** Signs in at the identity provider. Resolves to its ID token, or to null if the user cancels. */
  requestIdToken(request: AuthorizationRequest): Promise<string | null>;
}
