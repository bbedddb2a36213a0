import { compareByCodeUnit, compareInstants } from '@arba/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStorage } from '@/core/storage';
import { outboxEntrySchema, type OutboxEntry, type OutboxState } from './state';
import { createVersionedStorage } from './versionedStorage';

const KEY_PREFIX = 'arba.outbox.';

export interface OutboxStore extends Omit<StoreApi<OutboxState>, 'setState'> {
  addEntry(entry: Omit<OutboxEntry, 'sequence'>): void;
  removeEntry(entryId: string): void;
  /** Reads the entries that are, or were, stored under any of `keys`. */
  loadEntries(keys: readonly string[]): Promise<void>;
}

function compareEntries(left: OutboxEntry, right: OutboxEntry): number {
  return (
    left.sequence - right.sequence ||
    compareInstants(left.tappedAt, right.tappedAt) ||
    compareByCodeUnit(left.id, right.id)
  );
}

/** Each entry has a storage key of its own, so one browser tab cannot overwrite another's entries. */
export function createOutboxStore(deviceStorage: DeviceStorage): OutboxStore {
  const storage = createVersionedStorage(deviceStorage, outboxEntrySchema);
  const store = createStore<OutboxState>(() => ({ entries: [] }));

  function replaceEntries(removedIds: string[], addedEntries: OutboxEntry[]): void {
    const keptEntries = store.getState().entries.filter(({ id }) => !removedIds.includes(id));
    store.setState({ entries: [...keptEntries, ...addedEntries].sort(compareEntries) });
  }

  return {
    ...store,
    addEntry(newEntry) {
      const lastSequence = store.getState().entries.at(-1)?.sequence ?? 0;
      const entry = { ...newEntry, sequence: lastSequence + 1 };
      void storage.setItem(KEY_PREFIX + entry.id, { state: entry });
      replaceEntries([], [entry]);
    },
    removeEntry(entryId) {
      void storage.removeItem(KEY_PREFIX + entryId);
      replaceEntries([entryId], []);
    },
    async loadEntries(keys) {
      const entryKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
      if (entryKeys.length === 0) return;
      const values = await Promise.all(entryKeys.map(storage.getItem));
      replaceEntries(
        entryKeys.map((key) => key.slice(KEY_PREFIX.length)),
        values.flatMap((value) => value?.state ?? []),
      );
    },
  };
}
