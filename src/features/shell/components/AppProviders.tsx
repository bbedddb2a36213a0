import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider, OverlayHost } from '@/components/ui';
import { useServices } from '@/core/services';
import { AppearanceProvider } from '@/features/appearance/components/AppearanceProvider';
import { trackConnectionStatus } from '@/store/connectionStatus';
import { createStores } from '@/store/createStores';
import { followOtherTabs, hydrateStores } from '@/store/hydration';
import { recordSnapshots } from '@/store/snapshots';
import { StoresContext } from '@/store/useStores';
import { useAreFontsReady } from '../hooks/useAreFontsReady';

/** Keeps the splash screen up until the fonts and everything stored on the device have loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createStores(services));
  const [isHydrated, setIsHydrated] = useState(false);
  const areFontsReady = useAreFontsReady();
  const isReady = isHydrated && areFontsReady;

  useEffect(() => {
    void hydrateStores(stores).then(() => setIsHydrated(true));
  }, [stores]);
  useEffect(() => recordSnapshots(stores), [stores]);
  useEffect(() => followOtherTabs(stores), [stores]);
  useEffect(() => trackConnectionStatus(stores), [stores]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>
        <KeyboardProvider>
          <AppearanceProvider>
            {children}
            <OverlayHost />
          </AppearanceProvider>
        </KeyboardProvider>
      </QueryClientProvider>
    </StoresContext>
  );
}
