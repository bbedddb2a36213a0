import { findSignup } from '@arba/domain';
import { createJoinedSession, createLockedSession } from '../support/sessionFactories';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';

test('acceptance 11: a fresh account sees the empty state with create and join', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser({ displayName: 'Noor' }));

  await getButton(page, 'Create group').click();
  await expect(page).toHaveURL('/groups/new');
  await getButton(page, 'Back').click();
  await getButton(page, 'Paste invite link').click();
  await expect(page).toHaveURL('/join');
});

test('acceptance 1: a drop before the cut-off promotes and notifies standby', async ({
  server,
  openApp,
}) => {
  const { players } = await createJoinedSession(server, { joinerCount: 5 });
  const dropperPage = await openApp(players[0]);
  const standbyPage = await openApp(players[4]);
  await expect(getVisibleText(standbyPage, '1st on standby')).toBeVisible();

  await getButton(dropperPage, 'Drop out').click();

  await expect(getButton(standbyPage, /Thu 4 Mar.*You're in/)).toBeVisible();
  await standbyPage.getByRole('tab', { name: 'Inbox' }).click();
  await expect(getButton(standbyPage, /A place opened up/).first()).toBeVisible();
  await expect
    .poll(
      () => server.mailbox.messages.find((mail) => mail.recipient === players[4].email)?.subject,
    )
    .toContain("You're in");
});

test('joining and checking in take one tap each', async ({ server, openApp }) => {
  const { admin, params } = await createJoinedSession(server, { joinerCount: 0, startsInMin: 30 });
  const page = await openApp(admin);

  await getButton(page, 'Join').click();
  await getButton(page, 'Check in').click();

  await expect(getVisibleText(page, 'Checked in')).toBeVisible();
  await expect
    .poll(async () => findSignup(await admin.call('getSession', { params }), admin.id))
    .toMatchObject({ isCheckedIn: true });
});

test('a card with 16 courts names the next court to fill and counts the rest', async ({
  server,
  openApp,
}) => {
  const { admin } = await createJoinedSession(server, { joinerCount: 7, courts: 16 });

  const page = await openApp(admin);

  await expect(getButton(page, /7\/64 places Court 2 needs 1 14 more courts empty/)).toBeVisible();
});

test('acceptance 2: a place offered in two taps and taken costs no no-show fee', async ({
  server,
  openApp,
}) => {
  const { admin, players, session, params } = await createLockedSession(server, { joinerCount: 5 });
  const offererPage = await openApp(players[0]);
  const standbyPage = await openApp(players[4]);

  await getButton(offererPage, 'Offer place').click();
  await expect(getVisibleText(offererPage, 'AED 50.00 no-show fee')).toBeVisible();
  await expectAccessible(offererPage);
  await getButton(offererPage, 'Offer to standby').click();
  await getButton(standbyPage, 'Accept offer').click();
  await expect(getVisibleText(offererPage, 'Place taken')).toBeVisible();

  await server.advanceTo(session.start);
  const marks = players.slice(1).map(({ id }) => ({ userId: id, attendance: 'present' as const }));
  await admin.call('finishSession', { params, body: { marks } });
  await offererPage.goto(`/sessions/${session.id}/split`);

  await expect(getVisibleText(offererPage, 'You have nothing to pay')).toBeVisible();
  const charges = (await admin.call('getSessionCharges', { params })).items;
  expect(charges.map((charge) => charge.kind)).toEqual(['share', 'share', 'share', 'share']);
});
