import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startServerProcess } from '../support/serverProcess';
import { expect, getButton, startReleaseServer, test } from './fixtures';
import { waitForServiceWorker } from './offlineSteps';

async function replaceInFile(path: string, text: string, replacement: string) {
  await writeFile(path, (await readFile(path, 'utf8')).replace(text, replacement));
}

test('the app starts from the service worker while the server is down', async ({
  server,
  openApp,
}) => {
  const serverProcess = await startServerProcess(server);
  const page = await openApp(null, '/', { baseURL: serverProcess.origin, serviceWorkers: 'allow' });
  await waitForServiceWorker(page).finally(() => serverProcess.stop());
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');

  await page.goto('/inbox');

  await expect(getButton(page, 'Send code')).toBeVisible();
  expect(await page.evaluate(() => [...document.fonts].map((font) => font.status))).not.toContain(
    'error',
  );
});

test('the service worker caches nothing from the API', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/inbox', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await getButton(page, 'E-mail notices').click();
  await page.getByRole('switch').first().waitFor();

  const cachedPaths = await page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map((request) => new URL(request.url).pathname);
  });

  expect(cachedPaths).toContain('/index.html');
  expect(cachedPaths.filter((path) => path.startsWith('/api/'))).toEqual([]);
});

test('a new release installs in the background and shows on the next load', async ({ openApp }) => {
  const webDirectory = test.info().outputPath('web');
  await cp('dist/web', webDirectory, { recursive: true });
  const server = await startReleaseServer({ webDirectory });
  const page = await openApp(null, '/', { baseURL: server.origin, serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await replaceInFile(join(webDirectory, 'index.html'), '<body', '<body data-release="next"');
  await replaceInFile(join(webDirectory, 'sw.js'), '"index.html",revision:"', '$&next');
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const takeover = new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
    await (await serviceWorker.ready).update();
    await takeover;
  });
  await waitForServiceWorker(page).finally(() => server.stop());

  await page.reload();

  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
});

test('a failed download of the app can be retried', async ({ openApp }) => {
  const page = await openApp(null, '/manifest.json');
  await page.route('**/webApp-*.js', (route) => route.abort());
  await page.goto('/');
  await getButton(page, 'Try again').waitFor();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('scripts are sent compressed', async ({ openApp }) => {
  const page = await openApp(null, '/manifest.json');
  const script = page.waitForResponse('**/index-*.js');

  await page.goto('/');

  expect((await script).headers()['content-encoding']).toBe('br');
});
