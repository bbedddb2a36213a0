import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/core/services';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeServer, type FakeUser } from './fakeServer';
import { loadStores } from './loadStores';

interface RenderOptions {
  device?: FakeDevice;
  /** Signs the device in first. Without it the app starts with whatever the device has stored. */
  user?: FakeUser;
}

/** Lets `durationMs` of Jest's fake time pass, with the requests and renders that fall due in it. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real app at `path` under fake timers, and waits for its first requests. */
export async function renderApp(
  path: string,
  { device = createFakeDevice(createFakeServer()), user }: RenderOptions = {},
) {
  if (user) await loadStores(device, user);
  const app = renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <ServicesContext value={device.services}>{children}</ServicesContext>
    ),
  });
  await advanceTime(0);
  await advanceTime(100);
  return app;
}
