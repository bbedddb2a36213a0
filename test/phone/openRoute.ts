import { Agent } from 'node:http';
import { act, screen, userEvent } from '@testing-library/react-native';
import axios, { getAdapter } from 'axios';
import { createHttpApi } from '@/infrastructure/httpApi';
import { storeCredentials } from '@/store/account';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeServer } from '../fakes/fakeServer';
import { loadStores } from '../fakes/loadStores';
import { advanceTime, renderApp } from '../fakes/renderApp';

// The build of axios for phones needs XMLHttpRequest, which Jest's environment lacks.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

// Compiling a module can block Jest for longer than a request or an idle connection may last.
axios.defaults.adapter = (config) =>
  getAdapter('http')({ ...config, timeout: 0, httpAgent: new Agent({ keepAlive: false }) });

const { origin, visitsByRoute } = JSON.parse(process.env.SEEDED_SERVER);

export function getSeededPath(route: string): string {
  return visitsByRoute[route].path;
}

/** Starts the app at `route`, signed in to the seeded server as someone who has content there. */
export async function openRoute(route: string) {
  const { token, path } = visitsByRoute[route];
  const api = createHttpApi(`${origin}/api`);
  const { value: user } = await api.call('getMe', {}, { token });
  const { results: requests } = jest.spyOn(api, 'call').mock;
  const device = createFakeDevice(createFakeServer(), { api });

  /** Resolves to every response so far, once the app has stopped sending requests. */
  async function waitForResponses() {
    const responses = await act(async () => Promise.all(requests.map(({ value }) => value)));
    await advanceTime(100);
    return responses.length < requests.length ? waitForResponses() : responses;
  }

  /** Of several buttons with that name, presses the one in the topmost sheet. */
  async function pressButton(name: string | RegExp) {
    await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await waitForResponses();
  }

  storeCredentials(await loadStores(device), { token, user });
  await renderApp(path, { device });
  return { device, responses: await waitForResponses(), waitForResponses, pressButton };
}
