import { createJoinedSession } from '../support/sessionFactories';
import {
  expect,
  expectAccessible,
  expectToast,
  getButton,
  getVisibleText,
  readClipboard,
  test,
} from './fixtures';

test('a player copies their calendar link, then turns it off', async ({ server, openApp }) => {
  const { players, params } = await createJoinedSession(server, { joinerCount: 1 });
  const page = await openApp(players[0], '/profile');

  await getButton(page, 'Calendar').click();
  await getButton(page, 'Create my calendar link').click();
  await getButton(page, 'Copy link').click();
  await expectToast(page, 'Copied');
  await expectAccessible(page);
  const url = await readClipboard(page);
  expect(await (await fetch(url)).text()).toContain(`UID:${params.id}`);

  await getButton(page, 'Turn off').click();
  await getButton(page.getByRole('dialog'), 'Turn off').click();

  await expect(getVisibleText(page, 'The old link no longer works')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
