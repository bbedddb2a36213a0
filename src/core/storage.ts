import type { Unsubscribe } from './connection';
import type { KeyValueStorage } from './device';

export interface DeviceStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** In a browser, reports each key that another tab writes or removes. */
  subscribe?(listener: (key: string) => void): Unsubscribe;
}
