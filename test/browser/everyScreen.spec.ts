import type { Page } from '@playwright/test';
import { seedTestServer } from '../support/seedTestServer';
import { PHONE, expect, expectAccessible, test, writeClipboard } from './fixtures';
import { getScreenVisit, listRoutes } from './screenVisits';

const VARIANTS = [
  { name: 'Night in English', viewport: PHONE, look: 1, language: 'en' },
  {
    name: 'Daylight in Arabic at 320 px',
    viewport: { width: 320, height: 640 },
    look: 2,
    language: 'ar',
  },
] as const;

/** A string without a translation, or the not-found state in place of the route's content. */
const FAULT_TEXT = /\[missing|Nothing here|لا شيء هنا/;

/** Waits until no skeleton is left and two consecutive reads of the page's text agree. */
async function waitForContent(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  let previousText = '';
  await expect(async () => {
    const expectedText = previousText;
    previousText = await page.locator('body').innerText();
    expect(previousText).toBe(expectedText);
  }).toPass({ intervals: [200], timeout: 20_000 });
}

test.describe.configure({ mode: 'parallel', timeout: 15 * 60_000 });

for (const { name, ...options } of VARIANTS) {
  test(`every screen is accessible, translated and self-contained: ${name}`, async ({
    server,
    openApp,
  }, testInfo) => {
    const seed = await seedTestServer(server);
    const pagesByUserId = new Map<string, Page>();
    const contactedOrigins = new Set<string>();
    // The paste screen reads the clipboard, which outlives the contexts of earlier tests.
    await writeClipboard(await openApp(null), '');

    for (const route of listRoutes()) {
      await test.step(route, async () => {
        const { user, path } = getScreenVisit(route, seed);
        if (!pagesByUserId.has(user.id)) {
          const newPage = await openApp(user, 'about:blank', options);
          newPage.on('request', (request) => contactedOrigins.add(new URL(request.url()).origin));
          pagesByUserId.set(user.id, newPage);
        }
        const page = pagesByUserId.get(user.id);
        await page.goto(path);
        await waitForContent(page);
        await page.screenshot({
          path: testInfo.outputPath(`screen${route.replace(/\W+/g, '-')}.png`),
        });

        await expect(page.locator('body')).not.toContainText(FAULT_TEXT);
        await expectAccessible(page);
      });
    }
    expect([...contactedOrigins]).toEqual([server.origin]);
  });
}
