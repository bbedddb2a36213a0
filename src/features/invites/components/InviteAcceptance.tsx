import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { ApiFailure } from '@/core/api';
import { useApiCommand } from '@/hooks/useApiCommand';
import { getDestinationHref } from '../getDestinationHref';
import { InviteStatus } from './InviteStatus';

/** Accepts the invite when it mounts, then opens what the invite is for. */
export function InviteAcceptance({ code }: { code: string }): ReactNode {
  const router = useRouter();
  const { send, isPending } = useApiCommand('acceptInvite');
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  function acceptInvite(): void {
    void send({ params: { code } }).then((result) => {
      if (result.ok) router.dismissTo(getDestinationHref(result.value));
      else setFailure(result.error);
    });
  }

  const acceptOnMount = useEffectEvent(acceptInvite);
  useEffect(() => acceptOnMount(), []);

  return <InviteStatus failure={isPending ? null : failure} onRetry={acceptInvite} />;
}
