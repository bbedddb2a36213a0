import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWorkspaceLayout } from '@/features/clubs/hooks/useWorkspaceLayout';

interface RequestSelection {
  /** The request that the second pane shows. */
  requestId: string | null;
  /** Opens a request in the second pane or, without one, on its own screen. */
  openRequest: (id: string) => void;
  closeRequest: () => void;
}

export function useRequestSelection(): RequestSelection {
  const router = useRouter();
  const { hasTwoPanes } = useWorkspaceLayout();
  const [requestId, setRequestId] = useState<string | null>(null);
  const openRequest = useCallback(
    (id: string) => (hasTwoPanes ? setRequestId(id) : router.push(`/requests/${id}`)),
    [hasTwoPanes, router],
  );
  return { requestId, openRequest, closeRequest: () => setRequestId(null) };
}
