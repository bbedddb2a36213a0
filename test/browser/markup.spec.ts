import { createBooking, createClubFixture } from '../support/clubFactories';
import { getInstantIn } from '../support/factories';
import { TABLET, expect, getVisibleText, test } from './fixtures';

const NAME = '"><img id=injected src=x> {{name}} $&';

/** A booking in half an hour, whose group, club, people and chat message are all `NAME`. */
async function createBookingWithMarkup(server) {
  const fixture = await createClubFixture(server, { name: NAME, playerCount: 1 });
  const { admin, players, staff, group } = fixture;
  await admin.call('renameGroup', { params: { id: group.id }, body: { name: NAME } });
  for (const user of [admin, staff, ...players]) {
    await user.call('updateMe', { body: { displayName: NAME } });
  }
  const booking = await createBooking(server, fixture, {
    start: getInstantIn(server, 30),
    joiners: [admin, ...players],
  });
  await staff.call('sendBookingMessage', { params: { id: booking.id }, body: { text: NAME } });
  return { ...fixture, booking };
}

async function expectNameAsText(page) {
  await expect(getVisibleText(page, NAME).first()).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
}

test("markup in a name stays text on a player's screens", async ({ server, openApp }) => {
  const { admin, group, booking } = await createBookingWithMarkup(server);
  const page = await openApp(admin);
  await expectNameAsText(page);

  for (const path of [
    `/sessions/${booking.sessionId}`,
    `/groups/${group.id}/members`,
    `/requests/${booking.id}`,
    '/inbox',
  ]) {
    await page.goto(path);
    await expectNameAsText(page);
  }
});

test("markup in a name stays text on the club's desk list", async ({ server, openApp }) => {
  const { staff } = await createBookingWithMarkup(server);

  await expectNameAsText(await openApp(staff, '/club/desk', { viewport: TABLET }));
});

test('markup in a name stays text on the invite page', async ({ server, openApp }) => {
  const { invite } = await createBookingWithMarkup(server);

  await expectNameAsText(await openApp(null, `/join/${invite.code}`));
});
