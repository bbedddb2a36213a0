import { createGroup, createSession } from '../support/factories';
import { expect, getButton, getVisibleText, test } from './fixtures';

test('declining an invitation takes the game off Home', async ({ server, openApp }) => {
  const fixture = await createGroup(server, { playerCount: 1 });
  const [invitee] = fixture.players;
  const { id } = await createSession(server, fixture, { groupId: null });
  const { code } = await fixture.admin.call('createGameInvite', { params: { id } });
  await invitee.call('acceptInvite', { params: { code } });
  const page = await openApp(invitee);

  await getButton(page, /^Thu 4 Mar/).click();
  await getButton(page, 'Decline invitation').click();
  await getButton(page, 'Decline').click();

  await expect(getVisibleText(page, 'No sessions coming up')).toBeVisible();
});
