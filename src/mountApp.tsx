import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ServicesContext, type Services } from '@/core/services';

const routes = require.context('../app', true, /\.tsx$/);

/** Starts the app. Each entry point passes the services that it wants the screens to use. */
export function mountApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  // zod otherwise compiles validators with `new Function`, which the web app's CSP forbids.
  z.config({ jitless: true });
  void preventAutoHideAsync();
  registerRootComponent(App);
}
