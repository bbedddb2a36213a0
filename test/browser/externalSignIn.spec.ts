import type { Page } from '@playwright/test';
import { startIdentityProvider } from '../../dev/identity/identityProvider';
import { test as baseTest, expect, expectAccessible, getButton, getVisibleText } from './fixtures';

const test = baseTest.extend({
  serverVariables: [
    async ({}, provide) => {
      const provider = await startIdentityProvider();
      await provide(provider.variables);
      await provider.close();
    },
    { scope: 'worker' },
  ],

  async openApp({ openApp, server }, provide) {
    // The provider dates its tokens by the system clock.
    server.clock.setNow(new Date().toISOString());
    await provide(openApp);
  },
});

async function openProvider(page: Page) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Continue with Local ID').click(),
  ]);
  return popup;
}

async function signInAtProvider(page: Page, email: string, { isVerified = true } = {}) {
  const popup = await openProvider(page);
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByLabel('The address is verified').setChecked(isVerified);
  await getButton(popup, 'Sign in').click();
}

test('a verified address signs in to its account, on the opened link', async ({
  server,
  openApp,
}) => {
  const { email } = await server.createUser();
  const page = await openApp(null, '/settings/account');

  await signInAtProvider(page, email);

  await expect(page.getByRole('heading', { name: 'Account and privacy' })).toBeVisible();
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('an unverified address gets a new account instead', async ({ server, openApp }) => {
  const { email } = await server.createUser();
  const page = await openApp(null);

  await signInAtProvider(page, email, { isVerified: false });

  await expect(page.getByRole('heading', { name: 'Welcome to Arba' })).toBeVisible();
  await expectAccessible(page);
});

test('a second person signs in on the same device', async ({ server, openApp }) => {
  const page = await openApp(null, '/settings/account');
  await signInAtProvider(page, (await server.createUser()).email);
  await getButton(page, /On this device only/).click();

  await signInAtProvider(page, 'second@example.com');

  await expect(getVisibleText(page, 'Signed in as second@example.com')).toBeVisible();
});

test("closing the provider's window returns to sign-in", async ({ openApp }) => {
  const page = await openApp(null);

  await (await openProvider(page)).close();

  await expect(getButton(page, 'Continue with Local ID')).toBeEnabled();
  await expectAccessible(page);
});
