import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { dropDatabase } from '../../dev/support/postgres';
import { expect, getButton, getVisibleText, test } from './fixtures';

const STARTUP_TIMEOUT_MS = 300_000;
const databaseName = `arba_test_${randomBytes(6).toString('hex')}`;

/** Runs the `npm run dev` launcher for as long as `visitApp` takes. */
async function runLauncher(visitApp: (appUrl: string) => Promise<void>) {
  const launcher = spawn(process.execPath, ['dev/runScript.mjs', 'dev/launcher/launch.ts'], {
    env: { ...process.env, DEV_DATABASE_NAME: databaseName, HOST: '127.0.0.1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(launcher, 'exit');
  let output = '';
  launcher.stdout.on('data', (chunk) => (output += chunk));
  try {
    await expect.poll(() => output, { timeout: STARTUP_TIMEOUT_MS }).toContain('Arba is running');
    await visitApp(output.match(/App +(\S+)/)[1]);
  } finally {
    launcher.kill('SIGINT');
    await exit;
  }
}

test.afterAll(() => dropDatabase(databaseName));

test('a second npm run dev keeps what a test login created in the first', async ({ browser }) => {
  test.setTimeout(3 * STARTUP_TIMEOUT_MS);

  /** Each page has its own storage, so the second run starts signed out and with nothing cached. */
  async function signInAt(url: string) {
    const page = await browser.newPage();
    await page.goto(url, { timeout: STARTUP_TIMEOUT_MS });
    await getButton(page, 'Lina, organiser').click({ timeout: STARTUP_TIMEOUT_MS });
    return page;
  }

  await runLauncher(async (appUrl) => {
    const page = await signInAt(`${appUrl}/groups/new`);
    await page.getByLabel('Group name').fill('Night Owls', { timeout: STARTUP_TIMEOUT_MS });
    await getButton(page, 'Create group').click();
    await expect(getVisibleText(page, 'Night Owls').first()).toBeVisible({
      timeout: STARTUP_TIMEOUT_MS,
    });
    await page.close();
  });

  await runLauncher(async (appUrl) => {
    const page = await signInAt(`${appUrl}/groups`);
    await expect(getVisibleText(page, 'Night Owls')).toBeVisible({ timeout: STARTUP_TIMEOUT_MS });
    await page.close();
  });
});
