import { io } from 'socket.io-client';
import type { LiveConnection } from '@/core/connection';

const RECONNECT_DELAY_MS = 500;

export function createLiveConnection(apiBaseUrl: string): LiveConnection {
  const { origin, pathname } = new URL(apiBaseUrl);
  return {
    connect(token, { onReady, onChange, onUnauthenticated }) {
      const socket = io(origin, {
        path: `${pathname}/live`,
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
      });
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      socket.on('ready', onReady);
      socket.on('change', onChange);
      socket.on('unauthenticated', onUnauthenticated);
      socket.on('disconnect', (reason) => {
        // socket.io reconnects by itself for every other reason.
        if (reason !== 'io server disconnect') return;
        reconnectTimer = setTimeout(
          () => socket.connect(),
          RECONNECT_DELAY_MS * (0.5 + Math.random()),
        );
      });

      return () => {
        clearTimeout(reconnectTimer);
        socket.disconnect();
      };
    },
  };
}
