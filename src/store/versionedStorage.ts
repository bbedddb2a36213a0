import { z } from 'zod';
import type { KeyValueStorage } from '@/core/device';

/** Stored with every value. When a stored shape changes, raise it and convert old values in `getItem`. */
export const DEVICE_FORMAT_VERSION = 1;

interface VersionedStorage<State> {
  getItem(key: string): Promise<{ state: State; version: number } | null>;
  setItem(key: string, value: { state: State }): Promise<void>;
  removeItem(key: string): Promise<void>;
}

function reportWriteFailure(error: unknown): void {
  console.warn('Writing to device storage failed; the state is kept in memory only.', error);
}

/**
 * Stores JSON with the format version. A value that is unreadable, has another version or fails
 * `stateSchema` reads as null, and no method rejects, so faulty storage cannot stop the app.
 */
export function createVersionedStorage<State>(
  storage: KeyValueStorage,
  stateSchema: z.ZodType<State>,
): VersionedStorage<State> {
  const envelopeSchema = z.object({
    state: z.unknown(),
    version: z.literal(DEVICE_FORMAT_VERSION),
  });
  return {
    async getItem(key) {
      try {
        const json = await storage.getItem(key);
        if (json === null) return null;
        const { state, version } = envelopeSchema.parse(JSON.parse(json));
        return { state: stateSchema.parse(state), version };
      } catch {
        return null;
      }
    },
    setItem: (key, { state }) =>
      storage
        .setItem(key, JSON.stringify({ state, version: DEVICE_FORMAT_VERSION }))
        .catch(reportWriteFailure),
    removeItem: (key) => storage.removeItem(key).catch(reportWriteFailure),
  };
}
