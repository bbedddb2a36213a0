import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createFakeServer } from '@test/fakes/fakeServer';
import { loadStores } from '@test/fakes/loadStores';
import { renderApp } from '@test/fakes/renderApp';
import { readReleaseFixtures } from '@test/support/releaseFixtures';
import { TEST_START } from '@test/support/testClock';

const STORE_NAMES = ['auth', 'revocations', 'preferences', 'snapshots', 'chats'];

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_START) }));

describe.each(readReleaseFixtures())('the device data of $name', ({ deviceData }) => {
  const storedValues = { ...deviceData.storage, ...deviceData.secureStorage };

  function createOfflineDevice() {
    const device = createFakeDevice(createFakeServer());
    device.setOnline(false);
    for (const [storageName, values] of Object.entries(deviceData)) {
      for (const [key, value] of Object.entries(values)) {
        device.services[storageName].values.set(key, JSON.stringify(value));
      }
    }
    return device;
  }

  it.each(STORE_NAMES)('restores the %s store in full', async (name) => {
    const stores = await loadStores(createOfflineDevice());

    expect(stores[name].getState()).toMatchObject(storedValues[`arba.${name}`].state);
  });

  it('opens the schedule offline, with the queued drop still pending', async () => {
    await renderApp('/', { device: createOfflineDevice() });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
