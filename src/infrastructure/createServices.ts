import { getRandomBytes } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { v4 as createV4Uuid } from 'uuid';
import type { Services } from '@/core/services';
import { clipboard } from './clipboard';
import { externalApps } from './externalApps';
import { createHttpApi } from './httpApi';
import { identityBrowser } from './identityBrowser';
import { imagePicker } from './imagePicker';
import { createLiveConnection } from './liveConnection';
import { locator } from './locator';
import { createNetworkMonitor } from './networkMonitor';
import { notificationScheduler } from './notificationScheduler';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { storage } from './storage';
import { tripTracker } from './tripTracker';

export function createServices(apiBaseUrl: string): Services {
  return {
    api: createHttpApi(apiBaseUrl),
    live: createLiveConnection(apiBaseUrl),
    network: createNetworkMonitor(apiBaseUrl),
    storage,
    secureStorage,
    clipboard,
    sharing,
    identityBrowser,
    imagePicker,
    locator,
    tripTracker,
    externalApps,
    notifications: notificationScheduler,
    haptics: { signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success) },
    // Phones have no global `crypto`, which uuid would otherwise use.
    createUuid: () => createV4Uuid({ random: getRandomBytes(16) }),
  };
}
