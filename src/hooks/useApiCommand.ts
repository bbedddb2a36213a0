import type { EndpointName, InputOf } from '@arba/domain';
import { useRef, useState } from 'react';
import { isTransientFailure, type ApiResult } from '@/core/api';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';
import { useToast } from './useToast';

interface ApiCommand<Name extends EndpointName> {
  /** Sends the write and leaves a failure to the caller, such as a form. */
  send: (input: InputOf<Name>) => Promise<ApiResult<Name>>;
  /** Sends the write and shows a failure, or `successMessage`, in a toast. */
  sendWithToast: (input: InputOf<Name>, successMessage?: string) => Promise<ApiResult<Name>>;
  isPending: boolean;
}

interface CommandOptions {
  /** Resolves without waiting for the refresh. Only for a write that changes nothing shown next. */
  refreshesInBackground?: boolean;
}

function serializeInput(input: unknown): string {
  return JSON.stringify(input, (_, value: unknown) =>
    value instanceof Uint8Array ? value.length : value,
  );
}

/** A write that needs a connection. Before it resolves, the queries on screen have been refreshed. */
export function useApiCommand<Name extends EndpointName>(
  name: Name,
  { refreshesInBackground = false }: CommandOptions = {},
): ApiCommand<Name> {
  const stores = useStores();
  const toast = useToast();
  const [pendingCount, setPendingCount] = useState(0);
  // A repeat of a write whose outcome is unknown reuses its key, so the server applies it once.
  const pendingKeysByInput = useRef(new Map<string, string>());

  async function send(input: InputOf<Name>): Promise<ApiResult<Name>> {
    const serializedInput = serializeInput(input);
    const key = pendingKeysByInput.current.get(serializedInput) ?? stores.services.createUuid();
    pendingKeysByInput.current.set(serializedInput, key);

    setPendingCount((count) => count + 1);
    const result = await callApi(stores, name, input, key);
    if (result.ok || !isTransientFailure(result.error)) {
      const refresh = stores.queryClient.invalidateQueries();
      if (!refreshesInBackground) await refresh;
      pendingKeysByInput.current.delete(serializedInput);
    }
    setPendingCount((count) => count - 1);
    return result;
  }

  async function sendWithToast(
    input: InputOf<Name>,
    successMessage?: string,
  ): Promise<ApiResult<Name>> {
    const result = await send(input);
    if (!result.ok) toast.showFailure(result.error);
    else if (successMessage) toast.showSuccess(successMessage);
    return result;
  }

  return { send, sendWithToast, isPending: pendingCount > 0 };
}
