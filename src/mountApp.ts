import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/core/services';
import { createApp } from './createApp';

/** Starts the app behind the splash screen. */
export function mountApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(createApp(services));
}
