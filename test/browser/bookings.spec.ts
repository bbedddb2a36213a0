import {
  createBooking,
  createClubFixture,
  createConnectedClub,
  createRequest,
} from '../support/clubFactories';
import { createGroup, createSession } from '../support/factories';
import {
  TABLET,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  readClipboard,
  test,
} from './fixtures';
import { dropFirstResponse } from './offlineSteps';

async function sendMessage(page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance 9: a declined request gets a system message and the declined state', async ({
  server,
  openApp,
}) => {
  const fixture = await createClubFixture(server);
  const { id } = await createRequest(server, fixture);
  const phone = await openApp(fixture.admin, `/requests/${id}`);
  const tablet = await openApp(fixture.staff, '/club/requests', { viewport: TABLET });

  await getButton(tablet, 'Decline').click();
  await tablet.getByRole('radio', { name: 'Tournament' }).click();
  await expectAccessible(tablet);
  await getButton(tablet, 'Decline request').click();

  await expect(phone.getByRole('log')).toContainText(/The club declined the request\s*Tournament/);
  expect((await fixture.admin.call('getRequest', { params: { id } })).state).toBe('declined');
});

test('goes from request to suggest, accept, move and cancel on two devices', async ({
  server,
  openApp,
}) => {
  const fixture = await createClubFixture(server);
  const session = await createSession(server, fixture, { start: '2027-03-01T15:00:00Z' });
  const tablet = await openApp(fixture.staff, '/', { viewport: TABLET });
  const phone = await openApp(fixture.admin, `/sessions/${session.id}`);
  const chat = phone.getByRole('log');

  await getButton(phone, /^Book courts/).click();
  await getButton(phone, 'Request courts').click();
  await expect(tablet.getByText('Fits: Court 1 · AED 300.00')).toBeVisible();

  await getButton(tablet, 'Suggest time').click();
  await tablet.getByRole('radio', { name: '20:00' }).click();
  await expectAccessible(tablet);
  await getButton(tablet, 'Suggest 20:00').click();

  await getButton(phone, 'Accept').click();
  await getButton(tablet, 'Booked · Dawn Patrol · 20:00–21:30 · Court 1').click();

  await getButton(tablet, 'Move').click();
  await tablet.getByRole('radio', { name: '21:00' }).click();
  await tablet.getByRole('checkbox', { name: '2' }).click();
  await getButton(tablet, 'Move to 21:00').click();
  await expect(chat).toContainText(/moved the booking\s*Mon 1 Mar · 21:00–22:30\s*Court 2/);

  await getButton(tablet, 'Cancel booking').click();
  await getButton(tablet, 'Cancel booking and session').click();
  await expect(phone.getByRole('alert')).toContainText('Booking cancelled');
  await expectAccessible(phone);
});

test('confirms a request that fits with one tap', async ({ server, openApp }) => {
  const fixture = await createClubFixture(server);
  await createRequest(server, fixture);
  const page = await openApp(fixture.staff, '/club/requests');

  await getButton(page, 'Confirm').click();

  await page.getByRole('tab', { name: 'Booked' }).click();
  await expect(getButton(page, /Dawn Patrol.*Court 1 · AED 300.00/)).toBeVisible();
});

test('clears the unread count once the chat is opened', async ({ server, openApp }) => {
  const fixture = await createClubFixture(server);
  const { id, sessionId } = await createBooking(server, fixture);
  await fixture.staff.call('sendBookingMessage', { params: { id }, body: { text: 'Use gate 2' } });
  const page = await openApp(fixture.admin, `/sessions/${sessionId}`);

  await getButton(page, /Booking and club chat.*1 new/).click();
  await expect(page.getByRole('log')).toContainText('Use gate 2');
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Booking and club chat/)).not.toContainText('new');
});

test('posts a message once when its retry follows a lost response', async ({ server, openApp }) => {
  const fixture = await createClubFixture(server);
  const params = { id: (await createBooking(server, fixture)).id };
  const earlierMessages = await fixture.admin.call('listBookingMessages', { params });
  const page = await openApp(fixture.admin, 'about:blank');
  await dropFirstResponse(page, '**/messages');
  // A read that included the new message would confirm it, and remove the retry button.
  await page.route('**/messages', (route) =>
    route.request().method() === 'GET'
      ? route.fulfill({
          json: earlierMessages,
          headers: { 'x-server-time': server.clock.getNow() },
        })
      : route.fallback(),
  );
  await page.goto(`/requests/${params.id}`);

  await sendMessage(page, 'Ten minutes away');
  await expect(page.getByText('Not sent')).toBeVisible();
  await expectAccessible(page);
  await getButton(page.getByRole('log'), 'Try again').click();

  await expect(page.getByText(/Not sent|Sending/)).toBeHidden();
  expect((await fixture.staff.call('getRequest', { params })).unreadCount).toBe(1);
});

test('copies booking text from an edited template and records the booking', async ({
  server,
  openApp,
}) => {
  const fixture = await createGroup(server, { playerCount: 0 });
  const { id } = await createSession(server, fixture, { start: '2027-03-04T15:00:00Z' });
  const page = await openApp(fixture.admin, `/sessions/${id}/booking`);

  await getButton(page, 'Edit template').click();
  await page
    .getByRole('textbox', { name: 'Template' })
    .fill('Salam, {courts} on {date} at {start}?');
  await getButton(page, 'Save').click();
  await getButton(page, 'Copy').click();
  await expect.poll(() => readClipboard(page)).toBe('Salam, 1 court on Thu 4 Mar at 19:00?');

  await page.getByRole('checkbox', { name: '7' }).click();
  await page.getByRole('textbox', { name: 'Court cost (AED)' }).fill('275.50');
  await getButton(page, 'Record booking').click();

  await expect(getButton(page, /^Booked.*Court 7/)).toBeVisible();
  await expect(getVisibleText(page, /AED.275\.50/)).toBeVisible();
});

test('withdraws a request and asks another club', async ({ server, openApp }) => {
  const fixture = await createClubFixture(server);
  await createConnectedClub(server, { name: 'Saadiyat Padel' });
  const { id } = await createRequest(server, fixture);
  const page = await openApp(fixture.admin, `/requests/${id}`);

  await getButton(page, 'Withdraw').click();
  await getButton(page.getByRole('dialog'), 'Withdraw').click();
  await getButton(page, 'Find other courts').click();
  await getButton(page, 'Choose another club').click();
  await page.getByLabel('Search by name').fill('saadi');
  await expectAccessible(page);
  await getButton(page, /^Saadiyat Padel/).click();
  await getButton(page, 'Move the session').click();
  await expect(page.getByRole('main')).toContainText('Saadiyat Padel');
  await getButton(page, 'Request courts').click();

  await expect(page.getByRole('heading', { name: 'Saadiyat Padel' })).toBeVisible();
});
