import type { PushMessage } from '@/core/pushGateway';

/** A `PushGateway` that records its calls and emits messages on demand. */
export function createRecordingPushGateway() {
  const calls: ('register' | 'onMessage' | 'unsubscribe')[] = [];
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    calls,
    async register() {
      calls.push('register');
      return null;
    },
    onMessage(handler: (message: PushMessage) => void) {
      calls.push('onMessage');
      handlers.add(handler);
      return () => {
        calls.push('unsubscribe');
        handlers.delete(handler);
      };
    },
    emitMessage: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
  };
}
