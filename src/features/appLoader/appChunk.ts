import type { ComponentType } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ImportApp = () => Promise<{ App: ComponentType }>;

export type AppChunk = StoreApi<{
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  App?: ComponentType;
  /** Requests the chunk once for each page load, so a failure stays on screen until the user retries. */
  loadApp: () => void;
}>;

/** Tracks the download of the app. `React.lazy` would hold its fallback for at least 300 ms. */
export function createAppChunk(importApp: ImportApp): AppChunk {
  return createStore((setState, getState) => ({
    status: 'idle',
    loadApp() {
      if (getState().status !== 'idle') return;
      setState({ status: 'loading' });
      importApp().then(
        ({ App }) => setState({ status: 'loaded', App }),
        (error: unknown) => {
          console.warn('Loading the app chunk failed.', error);
          setState({ status: 'failed' });
        },
      );
    },
  }));
}
