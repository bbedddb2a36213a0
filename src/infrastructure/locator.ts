import type { LocationFix } from '@arba/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Locator } from '@/core/location';
import type { PermissionState } from '@/core/permissions';
import { waitForFix } from './locationFix';

async function getPermission(): Promise<PermissionState> {
  return (await getForegroundPermissionsAsync()).status;
}

/** On Android any request can pause the app, and each return to the foreground reads a fix. */
async function requestPermission(): Promise<PermissionState> {
  if ((await getPermission()) === 'granted') return 'granted';
  return (await requestForegroundPermissionsAsync()).status;
}

async function readFix(): Promise<LocationFix | null> {
  if ((await requestPermission()) !== 'granted') return null;
  return waitForFix(
    getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
  );
}

export const locator: Locator = { getPermission, requestPermission, readFix };
