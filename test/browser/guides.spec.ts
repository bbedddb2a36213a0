import { createCourtMapImage } from '../support/courtMapImage';
import { createGroup } from '../support/factories';
import { PHONE, expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';

async function publishGuide(server) {
  const { admin, players, group, club } = await createGroup(server, { playerCount: 1 });
  const params = { id: group.id, clubId: club.id };
  await admin.call('saveClubGuide', {
    params,
    body: { entrancePin: 'Door code 4821#', notes: '' },
  });
  await admin.call('saveCourtMap', { params, body: await createCourtMapImage() });
  return { admin, player: players[0], group, path: `/groups/${group.id}/guides/${club.id}` };
}

test('an admin publishes a pin, notes and a court map', async ({ server, openApp }) => {
  const { admin, group } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(admin, `/groups/${group.id}/guides`);
  await getButton(page, 'Write a guide').click();
  await page.getByRole('button', { name: 'Al Quoz Courts' }).click();

  await page.getByLabel('Entrance pin').fill('https://maps.google.com/?q=25.1415,55.227');
  await page.getByLabel('Arrival notes').fill('Park behind the warehouse.');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add an image').click();
  const buffer = await createCourtMapImage();
  await (await fileChooser).setFiles({ name: 'courts.png', mimeType: 'image/png', buffer });
  await expect(getButton(page, 'Open the court map')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Publish guide').click();

  await expect(getButton(page, 'Edit guide')).toBeVisible();
  await expect(getVisibleText(page, 'Directions will lead to 25.1415, 55.227')).toBeVisible();
  await expect(getVisibleText(page, 'Park behind the warehouse.')).toBeVisible();
});

test('a short maps link is refused beside the field, which keeps it', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await publishGuide(server);
  const page = await openApp(admin, path);
  await getButton(page, 'Edit guide').click();

  await page.getByLabel('Entrance pin').fill('https://maps.app.goo.gl/AbCdEf');
  await getButton(page, 'Publish guide').click();

  await expect(getVisibleText(page, 'A short link has no coordinates')).toBeVisible();
  await expect(page.getByLabel('Entrance pin')).toHaveValue('https://maps.app.goo.gl/AbCdEf');
});

test('a member opens the court map full screen and zooms in', async ({ server, openApp }) => {
  const { player, group } = await publishGuide(server);
  const page = await openApp(player, `/groups/${group.id}/guides`);
  await page.getByRole('button', { name: 'Al Quoz Courts' }).click();
  await expect(getVisibleText(page, 'Door code 4821#')).toBeVisible();

  await getButton(page, 'Open the court map').click();
  const image = page.getByRole('dialog').getByRole('img', { name: 'Court map' });
  await expect.poll(() => image.boundingBox()).toMatchObject(PHONE);
  await expectAccessible(page);
  await getButton(page, 'Zoom in').click();

  await expect.poll(() => image.boundingBox()).toMatchObject({ width: PHONE.width * 2 });
});

test('an admin deletes a guide after confirming', async ({ server, openApp }) => {
  const { admin, path } = await publishGuide(server);
  const page = await openApp(admin, path);
  await getButton(page, 'Edit guide').click();

  await getButton(page, 'Delete guide').click();
  await getButton(page.getByRole('dialog'), 'Delete guide').click();

  await expect(getVisibleText(page, 'No guide to this club')).toBeVisible();
});
