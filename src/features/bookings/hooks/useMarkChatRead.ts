import type { CourtRequest } from '@arba/domain';
import { useEffect, useEffectEvent } from 'react';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

/** Marks the chat as read up to `newestMessageId`, while its screen is visible. */
export function useMarkChatRead(request: CourtRequest, newestMessageId: string | undefined): void {
  const markRead = useApiCommand('markBookingMessagesRead');
  const needsMarking = useIsScreenVisible() && request.unreadCount > 0;
  const sendMarker = useEffectEvent((messageId: string) =>
    markRead.send({ params: { id: request.id }, body: { messageId } }),
  );

  useEffect(() => {
    if (needsMarking && newestMessageId) void sendMarker(newestMessageId);
  }, [needsMarking, newestMessageId]);
}
