import type { LocationFix } from '@arba/domain';
import type { Locator } from '@/core/location';
import type { PermissionState } from '@/core/permissions';
import { waitForFix } from './locationFix';

async function getPermission(): Promise<PermissionState> {
  // Browsers give neither location nor the Permissions API to a page served over plain HTTP.
  if (!window.isSecureContext) return 'denied';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser's prompt can stay unanswered, so the timeout covers it too. */
function readFix(): Promise<LocationFix | null> {
  return waitForFix(
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, { enableHighAccuracy: true }),
    ),
  );
}

/** A browser prompts only when a position is read. */
async function requestPermission(): Promise<PermissionState> {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  return (await readFix()) ? 'granted' : getPermission();
}

export const locator: Locator = { getPermission, requestPermission, readFix };
