import type { BookingMessage } from '@arba/domain';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isTransientFailure, type ApiFailure } from '@/core/api';
import { useAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { callApi } from '@/store/callApi';
import { findChat, updateChat } from '@/store/chats';
import type { UnsentMessage } from '@/store/state';
import { useStores } from '@/store/useStores';

export interface OutgoingMessage extends UnsentMessage {
  /** True while no request for the message is in progress, as after a restart. */
  hasFailed: boolean;
}

export interface OutgoingMessages {
  messages: OutgoingMessage[];
  sendMessage: (text: string) => void;
  retryMessage: (message: UnsentMessage) => void;
  removeMessage: (message: UnsentMessage) => void;
}

/** The account's messages that are not among `postedMessages` yet. They are stored on the device. */
export function useOutgoingMessages(
  requestId: string,
  postedMessages: BookingMessage[] = [],
): OutgoingMessages {
  const stores = useStores();
  const toast = useToast();
  const mutationKey = ['sendBookingMessage', requestId];
  const chatKey = { userId: useAccount().id, requestId };
  const messages = useStore(stores.chats, (state) => findChat(state, chatKey)?.messages) ?? [];

  function updateMessages(update: (current: UnsentMessage[]) => UnsentMessage[]): void {
    updateChat(stores, chatKey, (chat) => ({ messages: update(chat.messages) }));
  }

  function removeMessage({ clientId }: UnsentMessage): void {
    updateMessages((current) => current.filter((message) => message.clientId !== clientId));
  }

  function isPosted({ clientId }: UnsentMessage): boolean {
    return postedMessages.some((message) => message.clientId === clientId);
  }

  const { mutate } = useMutation<void, ApiFailure, UnsentMessage>({
    mutationKey,
    networkMode: 'always',
    scope: { id: requestId },
    async mutationFn({ clientId, text }) {
      const input = { params: { id: requestId }, body: { clientId, text } };
      const result = await callApi(stores, 'sendBookingMessage', input, clientId);
      if (!result.ok) throw result.error;
      await stores.queryClient.invalidateQueries({ queryKey: ['listBookingMessages'] });
    },
    onSuccess: (_, message) => removeMessage(message),
    onError(failure) {
      if (!isTransientFailure(failure)) toast.showFailure(failure);
    },
  });
  const pendingIds = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as UnsentMessage).clientId,
  });

  // A message whose response was lost is confirmed by the next read of the chat.
  useEffect(() => messages.filter(isPosted).forEach(removeMessage));

  return {
    messages: messages
      .filter((message) => !isPosted(message))
      .map((message) => ({ ...message, hasFailed: !pendingIds.includes(message.clientId) })),
    removeMessage,
    retryMessage: mutate,
    sendMessage(text) {
      const message = { clientId: stores.services.createUuid(), text };
      mutate(message);
      updateMessages((current) => [...current, message]);
    },
  };
}
