import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { z } from 'zod';
import { ServicesContext, type Services } from '@/core/services';

const routes = require.context('../app', true, /\.tsx$/);

// zod otherwise compiles validators with `new Function`, which the web app's CSP forbids.
z.config({ jitless: true });

/** The root component. Each entry point passes the services that it wants the screens to use. */
export function createApp(services: Services): ComponentType {
  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
