import { SIGN_IN_CALLBACK_PATH } from '@/core/identityBrowser';

/**
 * Android delivers the identity provider's redirect to the router as well as to the sign-in that
 * awaits it. Returning null keeps the app on the route that the user opened.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${SIGN_IN_CALLBACK_PATH}?`) ? null : path;
}
