import type { CourtRequest } from '@arba/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApiCommand } from '@/hooks/useApiCommand';

/** Marks the chat as read up to `newestMessageId`, while its screen is the one in front. */
export function useMarkChatRead(request: CourtRequest, newestMessageId: string | undefined): void {
  const markRead = useApiCommand('markBookingMessagesRead');
  const needsMarking = useIsFocused() && request.unreadCount > 0;
  const sendMarker = useEffectEvent((messageId: string) =>
    markRead.send({ params: { id: request.id }, body: { messageId } }),
  );

  useEffect(() => {
    if (needsMarking && newestMessageId) void sendMarker(newestMessageId);
  }, [needsMarking, newestMessageId]);
}
