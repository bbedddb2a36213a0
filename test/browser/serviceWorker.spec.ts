import { startServerProcess } from '../support/serverProcess';
import { expect, getButton, getVisibleText, test } from './fixtures';
import { waitForServiceWorker } from './offlineSteps';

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

test('a new release shows on the next load', async ({ openApp }) => {
  const page = await openApp(null, '/', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await page
    .context()
    .route('/', (route) => route.fulfill({ contentType: 'text/html', body: 'Next release' }));

  await page.reload();

  await expect(getVisibleText(page, 'Next release')).toBeVisible();
});
