import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  createBooking,
  createClubFixture,
  createConnectedClub,
  createRequest,
} from '../support/clubFactories';
import { createGroup, createSession } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function addStaff({ staff, club }, user) {
  const { code } = await staff.call('createClubInvite', { params: { id: club.id } });
  await user.call('acceptInvite', { params: { code } });
}

describe('finding a club', () => {
  it('shows a connected club and its contact address to anyone', async () => {
    await createConnectedClub(server, { name: '100% Padel' });
    await createConnectedClub(server, { name: '1000 Padel' });
    const stranger = await server.createUser();

    const { items } = await stranger.call('listClubs', { query: { search: ' 0% pADEL' } });

    expect(items).toMatchObject([{ name: '100% Padel', contactEmail: 'desk@marina.example' }]);
  });

  it('lists a venue for the members of a group that plays there', async () => {
    const fixture = await createGroup(server, { playerCount: 1 });
    await createSession(server, fixture);

    const page = await fixture.players[0].call('listClubs', { query: { bookingMode: 'message' } });

    expect(page.items).toMatchObject([{ id: fixture.club.id, canEditVenue: false }]);
  });

  it('hides a venue from everyone else', async () => {
    const { club } = await createGroup(server, { playerCount: 0 });
    const stranger = await server.createUser();

    expect((await stranger.request('getClub', { params: { id: club.id } })).status).toBe(404);
  });
});

describe('changing a club', () => {
  it('answers 403 to an organiser', async () => {
    const { admin, club } = await createClubFixture(server);

    const input = { params: { id: club.id }, body: { rateFils: 0 } };

    expect((await admin.request('updateClub', input)).status).toBe(403);
  });

  it('refuses to remove a booked court', async () => {
    const fixture = await createClubFixture(server);
    await createBooking(server, fixture, { courts: 2 });

    const input = { params: { id: fixture.club.id }, body: { courts: 1 } };

    expect((await fixture.staff.request('updateClub', input)).data.code).toBe('court_in_use');
  });
});

describe('changing a venue', () => {
  async function setUpVenue() {
    const fixture = await createGroup(server, { playerCount: 1 });
    await createSession(server, fixture);
    const [player] = fixture.players;
    const params = { id: fixture.club.id };
    return {
      ...fixture,
      player,
      requestUpdate: () =>
        player.request('updateClub', { params, body: { messageTemplate: 'Hi' } }),
    };
  }

  it('is allowed for another admin of a group that plays there', async () => {
    const { admin, group, player, requestUpdate } = await setUpVenue();
    const params = { id: group.id, userId: player.id };
    await admin.call('changeMemberRole', { params, body: { role: 'admin' } });

    const { data } = await requestUpdate();

    expect(data).toMatchObject({ messageTemplate: 'Hi', canEditVenue: true });
  });

  it('is allowed for an admin after its creator has left the group', async () => {
    const { admin, group, player, requestUpdate } = await setUpVenue();
    const params = { id: group.id };
    await admin.call('handOverGroup', { params, body: { userId: player.id } });
    await admin.call('leaveGroup', { params });

    expect((await requestUpdate()).status).toBe(200);
  });

  it('answers 403 to a player', async () => {
    const { requestUpdate } = await setUpVenue();

    expect((await requestUpdate()).status).toBe(403);
  });

  it('answers 403 to a player who plans a session there for a group of their own', async () => {
    const { player, club, requestUpdate } = await setUpVenue();
    const group = await player.call('createGroup', { body: { name: 'Night Owls' } });
    await createSession(server, { admin: player, group, club });

    expect((await requestUpdate()).status).toBe(403);
  });
});

describe('staff', () => {
  it("are listed in the club's staffIds for each other", async () => {
    const { staff, club } = await createConnectedClub(server);
    const colleague = await server.createUser();
    await addStaff({ staff, club }, colleague);

    const { staffIds } = await staff.call('getClub', { params: { id: club.id } });

    expect(staffIds).toEqual([staff.id, colleague.id].sort());
  });

  it('are left out of staffIds for everyone else', async () => {
    const { club } = await createConnectedClub(server);
    const stranger = await server.createUser();

    expect((await stranger.call('getClub', { params: { id: club.id } })).staffIds).toEqual([]);
  });

  it('lose access when removed', async () => {
    const { staff, club } = await createConnectedClub(server);
    const colleague = await server.createUser();
    await addStaff({ staff, club }, colleague);

    await staff.call('removeClubStaff', { params: { id: club.id, userId: colleague.id } });

    const response = await colleague.request('listClubRequests', { params: { id: club.id } });
    expect(response.status).toBe(404);
  });

  it('cannot all leave', async () => {
    const { staff, club } = await createConnectedClub(server);

    const params = { id: club.id, userId: staff.id };

    expect((await staff.request('removeClubStaff', { params })).data.code).toBe(
      'last_staff_member',
    );
  });
});

describe('an organiser', () => {
  it.each([false, true])('cannot confirm their own request; isStaff=%s', async (isStaff) => {
    const fixture = await createClubFixture(server);
    if (isStaff) await addStaff(fixture, fixture.admin);
    const { id } = await createRequest(server, fixture);

    expect((await fixture.admin.request('confirmRequest', { params: { id } })).status).toBe(403);
  });
});

describe('access', async () => {
  const fixture = await createClubFixture(server, { playerCount: 1 });
  const booking = await createBooking(server, fixture, { joiners: fixture.players });
  const other = await createConnectedClub(server);

  it.each([
    'getClubGrid',
    'getDeskDay',
    'listClubRequests',
    'countClubRequests',
    'listClubGroups',
    'listClubRates',
    'listCourtBlocks',
    'listClubStaff',
  ])("%s answers 404 to another club's staff", async (name) => {
    const input = { params: { id: fixture.club.id }, query: { date: BOOKING_DATE } };

    expect((await fixture.staff.request(name, input)).status).toBe(200);
    expect((await other.staff.request(name, input)).status).toBe(404);
  });

  it.each(['getRequest', 'listBookingMessages', 'cancelBooking', 'checkInAtDesk'])(
    "%s answers 404 to another club's staff",
    async (name) => {
      const params = { id: booking.id, playerId: fixture.players[0].id };

      expect((await other.staff.request(name, { params })).status).toBe(404);
    },
  );

  it.each([
    ['getSession', booking.sessionId],
    ['getGroup', fixture.group.id],
  ])("%s answers 404 to the booking's own club", async (name, id) => {
    expect((await fixture.staff.request(name, { params: { id } })).status).toBe(404);
  });

  it.each([fixture.group.id, randomUUID()])(
    'refuses a rate for a group that the club does not know (%#)',
    async (groupId) => {
      const input = { params: { id: other.club.id }, body: { groupId, rateFils: 1 } };

      expect((await other.staff.request('createClubRate', input)).status).toBe(404);
    },
  );

  it("does not delete a rate through another club's path", async () => {
    const { id: rateId } = await fixture.staff.call('createClubRate', {
      params: { id: fixture.club.id },
      body: { groupId: fixture.group.id, rateFils: 1 },
    });

    const params = { id: other.club.id, rateId };

    expect((await other.staff.request('deleteClubRate', { params })).status).toBe(404);
  });
});
