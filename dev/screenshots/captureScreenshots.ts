// `npm run screenshots`: writes the README's images from the release web app and the seed.
import { resolve } from 'node:path';
import { bootstrap } from '@arba/server/bootstrap';
import { readSettings } from '@arba/server/platform/settings';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { getChromiumLaunchOptions } from '../../test/support/chromium';
import { toStorageItem } from '../../test/support/deviceStorage';
import { seedTestServer } from '../../test/support/seedTestServer';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { issueCredentials } from '../logins/issueCredentials';
import { listScreenshots, type Screenshot } from './screenshots';

const OUTPUT_DIRECTORY = 'docs/images';

async function captureScreenshot(
  browser: Browser,
  server: TestServer,
  { name, user, path, readyText, viewport, look, locale = 'en' }: Screenshot,
): Promise<void> {
  const { email } = await user.call('updateMe', { body: { look, locale } });
  const clockOffsetMs = Date.parse(server.clock.getNow()) - Date.now();
  const localStorage = [
    toStorageItem('preferences', { look, locale, clockOffsetMs }),
    toStorageItem('auth', await issueCredentials(server.app, String(email))),
  ];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: server.origin, localStorage }] },
  });
  await page.goto(`${server.origin}${path}`, { waitUntil: 'networkidle' });
  await page.getByText(readyText).first().waitFor();
  await sharp(await page.screenshot())
    .webp({ quality: 85 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
  await page.close();
}

const browser = await chromium.launch(getChromiumLaunchOptions());
const server = await startTestServer(
  { bootstrap, readSettings },
  { webDirectory: resolve('dist/web') },
);
try {
  for (const screenshot of listScreenshots(await seedTestServer(server))) {
    await captureScreenshot(browser, server, screenshot);
  }
} finally {
  await browser.close();
  await server.stop();
}
