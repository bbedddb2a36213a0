import { randomUUID } from 'node:crypto';
import { toFailure } from '@arba/domain';
import type { Services } from '@/core/services';
import { createFakePhoneServices } from './fakePhoneServices';
import type { FakeServer } from './fakeServer';

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** A phone with in-memory services, connected to `server` unless a test takes it offline. */
export function createFakeDevice(server: FakeServer, overrides: Partial<Services> = {}) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const storage = createMemoryStorage();
  let isOnline = true;

  const services = {
    api: {
      baseUrl: 'https://arba.example/api',
      call: jest.fn(async (name, input, options) =>
        isOnline
          ? { ...server.handleRequest(name, input, options), serverTime: server.clock.getNow() }
          : toFailure({ status: 0, code: 'unreachable' }),
      ),
    },
    live: {
      connect(_token, { onChange }) {
        const listener = (change) => isOnline && onChange(change, 1);
        server.state.changeListeners.add(listener);
        return () => void server.state.changeListeners.delete(listener);
      },
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => void networkListeners.delete(listener);
      },
    },
    storage,
    secureStorage: createMemoryStorage(),
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => {}) },
    sharing: { shareText: jest.fn(async () => 'shared'), shareFile: jest.fn(async () => {}) },
    haptics: { signalSuccess: jest.fn() },
    imagePicker: { pickImage: jest.fn(async () => null) },
    identityBrowser: { requestIdToken: jest.fn(async () => null) },
    createUuid: randomUUID,
    ...createFakePhoneServices(storage),
    ...overrides,
  };

  return {
    server,
    services,
    setOnline(value: boolean) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
