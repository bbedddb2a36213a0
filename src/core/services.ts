import { createContext, use, type ComponentType } from 'react';
import type { Api } from './api';
import type { LiveConnection, NetworkMonitor } from './connection';
import type { Clipboard, Haptics, KeyValueStorage, Sharing } from './device';
import type { ExternalApps } from './externalApps';
import type { IdentityBrowser } from './identityBrowser';
import type { ImagePicker } from './imagePicker';
import type { Locator } from './location';
import type { NotificationScheduler } from './notifications';
import type { PushGateway } from './pushGateway';
import type { DeviceStorage } from './storage';
import type { TripTracker } from './tripTracker';

/** Everything that the screens need from outside: the server and the device. */
export interface Services {
  api: Api;
  live: LiveConnection;
  network: NetworkMonitor;
  storage: DeviceStorage;
  secureStorage: KeyValueStorage;
  clipboard: Clipboard;
  sharing: Sharing;
  haptics: Haptics;
  identityBrowser: IdentityBrowser;
  imagePicker: ImagePicker;
  locator: Locator;
  tripTracker: TripTracker;
  externalApps: ExternalApps;
  /** Absent in a browser. */
  notifications?: NotificationScheduler;
  /** Absent until a push provider is added. */
  pushGateway?: PushGateway;
  createUuid: () => string;
  /** Further ways to sign in, shown under the sign-in form. */
  SignInFooter?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
