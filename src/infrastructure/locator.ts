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

async function requestPermission(): Promise<PermissionState> {
  return (await requestForegroundPermissionsAsync()).status;
}

async function readFix(): Promise<LocationFix | null> {
  if ((await requestPermission()) !== 'granted') return null;
  return waitForFix(getCurrentPositionAsync({ accuracy: Accuracy.High }));
}

export const locator: Locator = { getPermission, requestPermission, readFix };
