import { addMinutesTo, toGstTime } from '@arba/domain';
import { createJoinedSession, createLockedSession } from '../support/sessionFactories';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { getVisibleField } from './sessionSteps';

const PLAYER_ROW = /^\w+ (Level|Name only)/;

test('an admin adds a member', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 1 });
  const page = await openApp(admin, `${path}/players`);

  await getButton(page, 'Add a player').click();
  await getButton(page, 'Add Lina').click();
  await expect(getVisibleText(page, 'Lina has a place')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getButton(page, PLAYER_ROW)).toHaveText([/Omar/, /Lina/]);
});

test('an admin adds a name-only player from a search without a match', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 1 });
  const page = await openApp(admin, `${path}/players`);

  await getButton(page, 'Add a player').click();
  await getVisibleField(page, 'Search by name').fill('Hamad');
  await expect(getVisibleText(page, 'Nobody has that name')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Add by name/).click();
  await getButton(page, 'Add player').click();
  await expect(getVisibleText(page, 'Hamad has a place')).toBeVisible();
  await getButton(page, 'Close').first().click();

  await expect(getButton(page, PLAYER_ROW)).toHaveText([/Omar/, /Hamad/]);
});

test('an admin removes a player', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 2 });
  const page = await openApp(admin, `${path}/players`);

  await getButton(page, /^Omar/).click();
  await getButton(page, 'Remove from session').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, PLAYER_ROW)).toHaveText([/Sara/]);
});

test('an admin sees both times of a drop that was tapped before the cut-off', async ({
  server,
  openApp,
}) => {
  const { admin, players, session, params, path } = await createLockedSession(server, {
    joinerCount: 1,
  });
  const tappedAt = addMinutesTo(session.cutoff, -5);
  const { signups } = await players[0].call('dropSession', { params, body: { tappedAt } });

  const page = await openApp(admin, `${path}/players`);

  await expect(getButton(page, /^Omar/)).toContainText(
    new RegExp(`${toGstTime(tappedAt)} · received .*${toGstTime(signups[0].offeredAt)}`),
  );
});

test('an admin checks a player in and corrects the time', async ({ server, openApp }) => {
  const { admin, session, path } = await createJoinedSession(server, {
    joinerCount: 1,
    startsInMin: -30,
  });
  const page = await openApp(admin, `${path}/players`);

  await getButton(page, 'Check in Omar').click();
  await getButton(page, /^Omar Arrived/).click();
  await getVisibleField(page, 'Arrival time').fill(toGstTime(addMinutesTo(session.start, 4)));
  await expectAccessible(page);
  await getButton(page, 'Save arrival time').click();

  await expect(getButton(page, /^Omar Arrived/)).toContainText('4 min late · by an admin');
});

test('a roll-call names the coming no-shows and charges an entered late time', async ({
  server,
  openApp,
}) => {
  const { admin, session, path } = await createJoinedSession(server, {
    joinerCount: 3,
    startsInMin: -30,
  });
  const page = await openApp(admin, `${path}/roll-call`);

  await page.getByRole('checkbox', { name: 'Omar came' }).click();
  await getButton(page, /^Sara/).click();
  await page.getByRole('radio', { name: /^Came/ }).click();
  await getVisibleField(page, 'Arrival time').fill(toGstTime(addMinutesTo(session.start, 12)));
  await expectAccessible(page);
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Raj will be a no-show')).toBeVisible();
  await getButton(page, 'Finish and split').click();

  await expect(getButton(page, /^(Omar|Raj|Sara)/)).toContainText([
    'AED 122.50',
    'AED 50.00',
    'AED 127.50',
  ]);
});

test('after the finish an admin accepts a delayed check-in', async ({ server, openApp }) => {
  const { admin, players, session, params, path } = await createJoinedSession(server, {
    joinerCount: 2,
    startsInMin: -30,
  });
  const body = { tappedAt: session.start };
  await players[0].call('checkIn', { params, body });
  await admin.call('finishSession', { params });
  await players[1].call('checkIn', { params, body });
  const page = await openApp(admin, path);

  await getButton(page, 'Review').click();
  await getButton(page, 'Accept').click();

  await expect(page.getByRole('checkbox', { name: 'Sara came' })).toBeChecked();
});

test('after the finish an admin corrects the cost', async ({ server, openApp }) => {
  const { admin, players, session, params, path } = await createJoinedSession(server, {
    joinerCount: 2,
    startsInMin: -30,
  });
  for (const player of players.slice(0, 2))
    await player.call('checkIn', { params, body: { tappedAt: session.start } });
  await admin.call('finishSession', { params });
  const page = await openApp(admin, `${path}/roll-call`);

  await getVisibleField(page, 'Court cost (AED)').fill('200');
  await getButton(page, 'Save and split again').click();

  await expect(getButton(page, /^(Omar|Sara)/)).toContainText(['AED 100.00', 'AED 100.00']);
});
