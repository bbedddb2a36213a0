import { useMutation, useMutationState } from '@tanstack/react-query';
import { isTransientFailure, type ApiFailure } from '@/core/api';
import { useToast } from '@/hooks/useToast';
import { callApi } from '@/store/callApi';
import { useStores } from '@/store/useStores';

interface MessageDraft {
  /** Also the Idempotency-Key of every attempt, so that a retry cannot post the message twice. */
  clientId: string;
  text: string;
}

export interface OutgoingMessage extends MessageDraft {
  hasFailed: boolean;
}

export interface OutgoingMessages {
  messages: OutgoingMessage[];
  sendMessage: (text: string) => void;
  retryMessage: (message: OutgoingMessage) => void;
  discardMessage: (message: OutgoingMessage) => void;
}

/** Unconfirmed messages live in the mutation cache, so they persist across navigation. */
export function useOutgoingMessages(requestId: string): OutgoingMessages {
  const stores = useStores();
  const toast = useToast();
  const mutationKey = ['sendBookingMessage', requestId];

  const { mutate } = useMutation<void, ApiFailure, MessageDraft>({
    mutationKey,
    networkMode: 'always',
    gcTime: Infinity,
    scope: { id: requestId },
    async mutationFn(body) {
      const input = { params: { id: requestId }, body };
      const result = await callApi(stores, 'sendBookingMessage', input, body.clientId);
      if (!result.ok) throw result.error;
      await stores.queryClient.invalidateQueries({ queryKey: ['listBookingMessages'] });
    },
    onError(failure) {
      if (!isTransientFailure(failure)) toast.showFailure(failure);
    },
  });
  const messages = useMutationState({
    filters: { mutationKey, predicate: ({ state }) => ['pending', 'error'].includes(state.status) },
    select: ({ state }) => ({
      ...(state.variables as MessageDraft),
      hasFailed: state.status === 'error',
    }),
  });

  function discardMessage({ clientId }: MessageDraft): void {
    const cache = stores.queryClient.getMutationCache();
    for (const mutation of cache.findAll({ mutationKey })) {
      if ((mutation.state.variables as MessageDraft).clientId === clientId) cache.remove(mutation);
    }
  }

  return {
    messages,
    discardMessage,
    sendMessage: (text) => mutate({ text, clientId: stores.services.createUuid() }),
    retryMessage({ clientId, text }) {
      discardMessage({ clientId, text });
      mutate({ clientId, text });
    },
  };
}
