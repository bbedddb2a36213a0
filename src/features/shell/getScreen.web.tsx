import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { FailureState, Screen, Skeleton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type * as screenRegistry from './screenRegistry';

interface ChunkState {
  screens?: typeof screenRegistry;
  isRequested?: boolean;
  hasFailed?: boolean;
}

const chunk = createStore<ChunkState>(() => ({}));

/** Requests the chunk once for each page load, so a failure stays on screen until the user retries. */
function loadChunk(): void {
  if (chunk.getState().isRequested) return;
  chunk.setState({ isRequested: true });
  import('./screenRegistry').then(
    (screens) => chunk.setState({ screens }),
    () => chunk.setState({ hasFailed: true }),
  );
}

// Any page but an invite needs the chunk at once, so it downloads in parallel with the fonts.
if (!location.pathname.startsWith('/join/')) loadChunk();

function ChunkLoader(): ReactNode {
  const { t } = useTranslation();
  const hasFailed = useStore(chunk, (state) => state.hasFailed);
  useEffect(loadChunk, []);
  return (
    <Screen title={t('common.appName')}>
      {hasFailed ? (
        // A reload also recovers when a new release has replaced the chunk.
        <FailureState
          failure={{ status: 0, code: 'unreachable' }}
          onRetry={() => location.reload()}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

/**
 * The component of a route, from the chunk that holds all of them. `React.lazy` would suspend on
 * each screen's first render even after the chunk has loaded, and hold its fallback for 300 ms.
 */
export function getScreen(name: keyof typeof screenRegistry): ComponentType {
  return function LazyScreen(): ReactNode {
    const LoadedScreen = useStore(chunk, (state) => state.screens?.[name]);
    return LoadedScreen ? <LoadedScreen /> : <ChunkLoader />;
  };
}
