import type { EndpointName, InputOf } from '@arba/domain';
import type { ApiResult } from '@/core/api';
import { expireToken } from './account';
import type { Stores } from './createStores';
import { recordServerTime } from './serverClock';

/** Calls the API as the signed-in account, and updates the clock offset, connection and auth state. */
export async function callApi<Name extends EndpointName>(
  stores: Stores,
  name: Name,
  input: InputOf<Name>,
  idempotencyKey?: string,
): Promise<ApiResult<Name>> {
  const { token } = stores.auth.getState();
  const sentAtMs = Date.now();
  const result = await stores.services.api.call(name, input, { token, idempotencyKey });

  if (result.serverTime) recordServerTime(stores, result.serverTime, sentAtMs);
  stores.connection.setState({ isOnline: result.ok || result.error.code !== 'unreachable' });
  if (token && !result.ok && result.error.status === 401) expireToken(stores, token);
  return result;
}
