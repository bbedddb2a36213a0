import type { LocationFix } from '@arba/domain';
import type { PermissionGate } from './permissions';

export const FIX_TIMEOUT_MS = 10_000;

/** The device's position. Fixes are used on the device and are never sent to the server. */
export interface Locator extends PermissionGate {
  /** Asks for permission if needed. Null when it is denied or `FIX_TIMEOUT_MS` passes with no fix. */
  readFix(): Promise<LocationFix | null>;
}
