import { useEffect, useEffectEvent } from 'react';
import type { PushMessage } from '@/core/pushGateway';
import { usePermission } from '@/hooks/usePermission';
import { useToast } from '@/hooks/useToast';
import { useStores } from '@/store/useStores';

/** Registers with the push gateway, if the app has one, and refreshes the screen on each message. */
export function usePushMessages(): void {
  const { services, queryClient } = useStores();
  const { pushGateway } = services;
  const { showToast } = useToast();
  const isShownByDevice = usePermission('notifications').state === 'granted';

  const handleMessage = useEffectEvent(({ title, body }: PushMessage) => {
    void queryClient.invalidateQueries();
    if (!isShownByDevice) showToast({ tone: 'info', message: `${title}\n${body}` });
  });

  useEffect(() => {
    const unsubscribe = pushGateway?.onMessage((message) => handleMessage(message));
    void pushGateway?.register();
    return unsubscribe;
  }, [pushGateway]);
}
