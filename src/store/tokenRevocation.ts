import type { Unsubscribe } from '@/core/connection';
import type { Stores } from './createStores';
import { isRetryable, startQueueSender } from './queueSender';

/** Keeps the current token in the secure store until the server has revoked it. */
export function enqueueRevocation({ auth, revocations }: Stores): void {
  const { token } = auth.getState();
  if (token) revocations.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

/** A 401 also counts as delivered: `token` has expired, or an earlier attempt revoked it. */
async function revokeToken({ services, revocations }: Stores, token: string): Promise<boolean> {
  const result = await services.api.call(
    'signOut',
    { body: { everywhere: false } },
    { token, idempotencyKey: services.createUuid() },
  );
  if (!result.ok && isRetryable(result.error)) return false;
  revocations.setState(({ tokens }) => ({ tokens: tokens.filter((other) => other !== token) }));
  return true;
}

/** Revokes the tokens of earlier sign-outs, whoever is signed in now. */
export function startRevocationSender(stores: Stores): Unsubscribe {
  return startQueueSender(stores, {
    subscribe: stores.revocations.subscribe,
    getNextItem: () => stores.revocations.getState().tokens[0],
    deliverItem: (token) => revokeToken(stores, token),
  });
}
