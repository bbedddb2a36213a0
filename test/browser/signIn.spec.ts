import { readSignInCode } from '../support/signInCode';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { createProfile, signInByEmail } from './signInSteps';

test('an opened link survives sign-in and profile creation', async ({ server, openApp }) => {
  const page = await openApp(null, '/groups');

  await signInByEmail(page, server.mailbox, 'noor@example.com');
  await createProfile(page, 'Noor');

  await expect(page.getByRole('heading', { name: 'Groups', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/groups');
});

test('a wrong field gets its message and keeps the input', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByLabel('E-mail').fill('lina@');
  await getButton(page, 'Send code').click();

  await expect(getVisibleText(page, 'Enter an e-mail address')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue('lina@');
  await expectAccessible(page);
});

test('a wrong code says so, and a new code signs in', async ({ server, openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill('omar@example.com');
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').waitFor();
  const getLatestCode = () => readSignInCode(server.mailbox, 'omar@example.com');

  await page.getByLabel('Sign-in code').fill(getLatestCode() === '000000' ? '000001' : '000000');
  await expect(getVisibleText(page, 'That code is wrong')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Send a new code').click();
  await getVisibleText(page, 'A new code is on its way.').waitFor();
  await page.getByLabel('Sign-in code').fill(getLatestCode());

  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('the welcome screen leads back to sign-in', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser({ displayName: '' }));

  await getButton(page, 'Use another account').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('the sign-in screen switches to Arabic', async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, 'العربية').click();

  await expect(getButton(page, 'أرسل الرمز')).toBeVisible();
});

test('the privacy page opens while signed out', async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, 'Privacy').click();

  await expect(getVisibleText(page, 'Write to arba@example.com.')).toBeVisible();
});

test('without an identity provider there is no button for one', async ({ openApp }) => {
  // The privacy page shows the operator's address once the server's details have loaded.
  const page = await openApp(null, '/privacy');
  await getVisibleText(page, 'arba@example.com').waitFor();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(getButton(page, /Continue with/)).toHaveCount(0);
});

test('an opened link survives a visit to the privacy page', async ({ server, openApp }) => {
  const { email } = await server.createUser();
  const page = await openApp(null, '/groups');
  await getButton(page, 'Privacy').click();
  await getButton(page, 'Back').click();

  await signInByEmail(page, server.mailbox, email);

  await expect(page.getByRole('heading', { name: 'Groups', exact: true })).toBeVisible();
});
