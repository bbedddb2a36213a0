import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAreFontsReady } from '@/features/shell/hooks/useAreFontsReady';
import { STORAGE_KEYS } from '@/store/storageKeys';
import { createAppChunk, type ImportApp } from './appChunk';
import { VisitorProviders } from './components/VisitorProviders';
import { useVisitorInvite, type FetchInvitePreview } from './hooks/useVisitorInvite';
import { LoadingScreen } from './screens/LoadingScreen';
import { VisitorInviteScreen } from './screens/VisitorInviteScreen';

const INVITE_PATH = /^\/join\/(\w+)\/?$/;

interface AppLoaderOptions {
  importApp: ImportApp;
  fetchInvitePreview: FetchInvitePreview;
}

function hasStoredState(): boolean {
  try {
    return Object.values(STORAGE_KEYS).some((key) => localStorage.getItem(key) !== null);
  } catch {
    // A browser that blocks site data throws on any use of `localStorage`.
    return false;
  }
}

/**
 * Starts the web app. A visitor, whose browser stores no account, look or language, sees an invite
 * without the app's chunk, which loads when they agree. Every other page loads it at once.
 */
export function mountAppLoader({ importApp, fetchInvitePreview }: AppLoaderOptions): void {
  const isVisitor = !hasStoredState();
  const inviteCode = isVisitor ? INVITE_PATH.exec(location.pathname)?.[1] : undefined;
  const chunk = createAppChunk(importApp);

  function AppLoader(): ReactNode {
    const { status, App, loadApp } = useStore(chunk);
    const areFontsReady = useAreFontsReady();
    const previewQuery = useVisitorInvite(inviteCode, fetchInvitePreview);
    const hasFailed = status === 'failed';

    if (!areFontsReady) return null;
    if (App) return <App />;
    // Only the app reads the stored look and language, and a placeholder would flash the defaults.
    if (!isVisitor && !hasFailed) return null;
    return (
      <VisitorProviders>
        {inviteCode && !hasFailed ? (
          <VisitorInviteScreen code={inviteCode} previewQuery={previewQuery} onAgree={loadApp} />
        ) : (
          <LoadingScreen hasFailed={hasFailed} />
        )}
      </VisitorProviders>
    );
  }
  registerRootComponent(AppLoader);
  // `import()` works only after the first use of `expo`, which installs the chunk loader.
  if (!inviteCode) chunk.getState().loadApp();
}
