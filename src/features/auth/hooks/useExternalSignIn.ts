import { useState } from 'react';
import type { ApiFailure } from '@/core/api';
import { storeCredentials } from '@/store/account';
import { callApi } from '@/store/callApi';
import type { Stores } from '@/store/createStores';
import { useStores } from '@/store/useStores';

const PROVIDER_FAILURE: ApiFailure = { status: 0, code: 'id_token_rejected' };

interface ExternalSignInState {
  startSignIn: () => Promise<void>;
  isPending: boolean;
  failure: ApiFailure | null;
}

/** Resolves to the failure, or to null once the user has signed in or cancelled. */
async function signInExternally(stores: Stores): Promise<ApiFailure | null> {
  const request = await callApi(stores, 'startExternalSignIn', {});
  if (!request.ok) return request.error;

  const idToken = await stores.services.identityBrowser.requestIdToken(request.value);
  if (idToken === null) return null;

  const credentials = await callApi(stores, 'finishExternalSignIn', { body: { idToken } });
  if (!credentials.ok) return credentials.error;
  storeCredentials(stores, credentials.value);
  return null;
}

export function useExternalSignIn(): ExternalSignInState {
  const stores = useStores();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  async function startSignIn(): Promise<void> {
    setIsPending(true);
    setFailure(await signInExternally(stores).catch(() => PROVIDER_FAILURE));
    setIsPending(false);
  }
  return { startSignIn, isPending, failure };
}
