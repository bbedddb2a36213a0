import { addMinutesTo } from '@arba/domain';
import { createGroup } from '../support/factories';
import { createJoinedSession } from '../support/sessionFactories';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { fillSessionForm, getVisibleField, openAdminTool } from './sessionSteps';

test('a session made for 00:30 in Los Angeles shows as 00:30 on that day', async ({
  server,
  openApp,
}) => {
  const { admin, group } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(admin, `/sessions/new?groupId=${group.id}`, {
    timezoneId: 'America/Los_Angeles',
  });

  await fillSessionForm(page, { date: '2027-03-05', time: '00:30', cost: '300' });
  await getButton(page, 'Create session').click();

  await expect(page.getByRole('heading', { name: 'Fri 5 Mar, 00:30' })).toBeVisible();
  expect((await admin.call('listSessions')).items[0].start).toBe('2027-03-04T20:30:00.000Z');
});

test('each wrong field gets its message and keeps the input', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 0 });
  const page = await openApp(admin, `${path}/edit`);

  await getVisibleField(page, 'Court cost (AED)').fill('3oo');
  await getVisibleField(page, 'Cut-off day').fill('2027-03-09');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText([
    'Enter an amount in dirhams',
    "The cut-off can't be after the start",
  ]);
  await expect(getVisibleField(page, 'Court cost (AED)')).toHaveValue('3oo');
  await expectAccessible(page);
});

test('moving a session warns first and moves its cut-off', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 1 });
  const page = await openApp(admin, path);

  await openAdminTool(page, /^Edit or move/);
  await getVisibleField(page, 'Start (GST)').fill('20:00');
  await expect(getVisibleText(page, 'Everyone on the list is told')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Drop out free until Wed 3 Mar, 20:00')).toBeVisible();
});

test('repeating a session for next week takes two taps', async ({ server, openApp }) => {
  const { admin, session, path } = await createJoinedSession(server, { joinerCount: 1, courts: 2 });
  const page = await openApp(admin, path);

  await getButton(page, 'Repeat this session').click();
  await getButton(page, 'Create session').click();

  await expect(page.getByRole('heading', { name: 'Thu 11 Mar' })).toBeVisible();
  const { groupId, clubId, courts, durationMin, courtCostFils } = session;
  expect((await admin.call('listSessions')).items[1]).toMatchObject({
    groupId,
    clubId,
    courts,
    durationMin,
    courtCostFils,
    start: addMinutesTo(session.start, 7 * 24 * 60),
    signups: [],
  });
});

test('an unreadable start time is kept, and nothing is saved in its place', async ({
  server,
  openApp,
}) => {
  const { admin, params, path } = await createJoinedSession(server, { joinerCount: 0 });
  const page = await openApp(admin, `${path}/edit`);
  const startField = getVisibleField(page, 'Start (GST)');

  await startField.clear();
  await startField.pressSequentially('25:00');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a 24-hour time')).toBeVisible();
  await expect(startField).toHaveValue('25:00');
  await startField.fill('21:00');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Thu 4 Mar, 21:00' })).toBeVisible();
  const entries = (await admin.call('listSessionAudit', { params })).items;
  expect(entries.map((entry) => entry.action)).toEqual(['session.updated', 'session.created']);
});

test("a new session starts from the group's recent club, courts and cost", async ({
  server,
  openApp,
}) => {
  const { admin, session } = await createJoinedSession(server, { joinerCount: 0, courts: 2 });
  const { groupId, clubId, courts, courtCostFils } = session;
  const page = await openApp(admin, `/sessions/new?groupId=${groupId}`);

  await getButton(page, 'Club: Al Quoz Courts').waitFor();
  await getButton(page, 'Create session').click();

  await expect(page.getByRole('heading', { name: 'Tomorrow, 19:00' })).toBeVisible();
  expect((await admin.call('listSessions')).items[0]).toMatchObject({
    clubId,
    courts,
    courtCostFils,
  });
});
