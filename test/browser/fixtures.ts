import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { TOAST_DURATION_MS } from '../../src/theme/metrics';
import { toStorageItem } from '../support/deviceStorage';
import { TEST_START } from '../support/testClock';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

const ACCESSIBILITY_TIMEOUT_MS = 60_000;

/** Chromium logs each 4xx response and each connection that fails while a test is offline. */
const NETWORK_LOG = /Failed to load resource|WebSocket connection to/;

interface OpenOptions extends BrowserContextOptions {
  look?: 1 | 2 | 3 | 4 | 5;
  language?: 'en' | 'ar';
}

/** Opens `path` in a browser context of its own, signed in as `user` unless that is null. */
type OpenApp = (user: TestUser | null, path?: string, options?: OpenOptions) => Promise<Page>;

async function createDeviceStorage(
  server: TestServer,
  user: TestUser | null,
  { look = 1, language = 'en' }: OpenOptions,
) {
  const clockOffsetMs = Date.parse(server.clock.getNow()) - Date.now();
  const account = await user?.call('updateMe', { body: { look, locale: language } });
  return [
    toStorageItem('preferences', { look, locale: language, clockOffsetMs }),
    toStorageItem('auth', { token: user?.token ?? null, user: account ?? null }),
  ];
}

/** Keeps each toast until the next replaces it, so that no test races the timer that removes it. */
function disableToastTimer(context: BrowserContext) {
  return context.addInitScript((toastDurationMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, delayMs, ...args) =>
      delayMs === toastDurationMs ? 0 : startTimer(handler, delayMs, ...args);
  }, TOAST_DURATION_MS);
}

export async function startReleaseServer(options: Parameters<typeof startTestServer>[1]) {
  return startTestServer(await import(pathToFileURL('dist/server/bootstrap.mjs').href), options);
}

export const test = base.extend<
  { openApp: OpenApp },
  { server: TestServer; serverVariables: Record<string, string> }
>({
  serverVariables: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverVariables }, provide) => {
      const server = await startReleaseServer({
        webDirectory: resolve('dist/web'),
        variables: serverVariables,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async openApp({ browser, server }, provide) {
    // Also waits for any sweep that is still running at the previous test's time.
    await server.advanceTo(TEST_START);
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (user, path = '/', options = {}) => {
      const { look, language, baseURL = server.origin, ...contextOptions } = options;
      const localStorage = await createDeviceStorage(server, user, options);
      const context = await browser.newContext({
        baseURL,
        viewport: PHONE,
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      await disableToastTimer(context);
      context.on('weberror', (error) => consoleErrors.push(String(error.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
          consoleErrors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export function getButton(page: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the page, hidden, so only visible text counts. */
export function getVisibleText(page: Pick<Page, 'getByText'>, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Selects by `text`, because the strip about a slow connection has the same role. */
export function expectToast(page: Page, text: string) {
  return expect(page.getByRole('status').filter({ hasText: text })).toBeVisible();
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function writeClipboard(page: Page, text: string) {
  return page.evaluate((value) => navigator.clipboard.writeText(value), text);
}

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`);
}

/** Retries, because a control that was just pressed is dimmed until its animation ends. */
export function expectAccessible(page: Page) {
  return expect.poll(() => listViolations(page), { timeout: ACCESSIBILITY_TIMEOUT_MS }).toEqual([]);
}
