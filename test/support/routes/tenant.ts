// A group and its club with one of everything that a route can name.
import { addMinutesTo, getHoursInterval, toInstant } from '@arba/domain';
import { BOOKING_DATE, createBooking, createClubFixture, createRequest } from '../clubFactories';
import { createSession } from '../factories';
import { createBlankImage } from '../images';
import { findCharge } from '../ledgerFactories';
import { createNameOnlyPlayer } from '../nameOnlyFactories';
import { TEST_START } from '../testClock';
import type { TestServer } from '../testServer';

const DAY_MIN = 24 * 60;

export const SERIES_PLAN = {
  weekdays: [6],
  time: '08:00',
  durationMin: 90,
  courts: 1,
  courtCostFils: 30_000,
  opensDaysBefore: 3,
  opensTime: '12:00',
};

async function createPeople(server: TestServer) {
  const fixture = await createClubFixture(server, { playerCount: 4, courts: 4 });
  const [member, peer, settledPeer, removedMember] = fixture.players;
  const colleague = await server.createUser({ role: 'club' });
  const params = { id: fixture.club.id };
  const { code } = await fixture.staff.call('createClubInvite', { params });
  await colleague.call('acceptInvite', { params: { code } });
  const nameOnlyPlayer = await createNameOnlyPlayer(fixture);
  return { ...fixture, member, peer, settledPeer, removedMember, colleague, nameOnlyPlayer };
}

/** Yesterday's booking. `peer` came late and has reported a payment; `settledPeer` owes nothing. */
async function createPlayedBooking(server: TestServer, people) {
  const { admin, member, peer, settledPeer, removedMember } = people;
  const start = addMinutesTo(TEST_START, -DAY_MIN);
  const joiners = [admin, member, peer, settledPeer, removedMember];
  server.clock.setNow(addMinutesTo(start, -2 * DAY_MIN));
  const booking = await createBooking(server, people, { start, courts: 2, joiners });
  const params = { id: booking.sessionId };

  server.clock.setNow(addMinutesTo(start, 17));
  await peer.call('checkIn', { params });
  server.clock.setNow(addMinutesTo(start, 90));
  const marks = joiners.map(({ id }) => ({ userId: id, attendance: 'present' }));
  await admin.call('finishSession', { params, body: { marks } });
  await peer.call('claimPayment', { params });
  const settlement = await admin.call('settleBalance', {
    params: { id: people.group.id, userId: settledPeer.id },
  });
  return { ...booking, settlement, memberCharge: await findCharge(admin, params.id, member) };
}

/** A drawn booking that began five minutes ago. `peer` has checked in and paid at the desk. */
async function createRunningBooking(server: TestServer, people) {
  const { admin, member, peer, settledPeer, staff } = people;
  const start = addMinutesTo(TEST_START, -5);
  server.clock.setNow(addMinutesTo(start, -2 * DAY_MIN));
  const joiners = [admin, member, peer, settledPeer];
  const booking = await createBooking(server, people, { start, joiners });
  const params = { id: booking.sessionId };

  server.clock.setNow(addMinutesTo(start, -13));
  await peer.call('checkIn', { params });
  server.clock.setNow(TEST_START);
  await staff.call('recordDeskReceipt', {
    params: { id: booking.id, playerId: peer.id },
    body: { amountFils: 7_500 },
  });
  const { round, version, courts } = await admin.call('createDraw', { params });
  const userIds = [courts[0].teamA[0], courts[0].teamB[0]];
  const draw = await admin.call('swapDrawPlayers', { params, body: { round, version, userIds } });
  const message = await peer.call('sendBookingMessage', {
    params: { id: booking.id },
    body: { text: 'Which court?' },
  });
  return { ...booking, message, swap: { round, version: draw.version, userIds } };
}

async function createComingSessions(server: TestServer, people) {
  const { admin, member, peer, venue } = people;
  const createAtVenue = (options) =>
    createSession(server, people, { clubId: venue.id, ...options });
  const createLocked = (joiners) =>
    createAtVenue({ joiners, startsInMin: 300, cutoff: addMinutesTo(TEST_START, -60) });

  async function createWithOffers(offerers) {
    const session = await createLocked(offerers);
    for (const user of offerers) await user.call('offerPlace', { params: { id: session.id } });
    return session;
  }

  const openSession = await createAtVenue({ joiners: [admin, member, peer] });
  const { signups } = await member.call('addGuest', {
    params: { id: openSession.id },
    body: { displayName: 'Ali' },
  });
  const friendGame = await createAtVenue({ groupId: null });
  await admin.call('inviteCoPlayer', {
    params: { id: friendGame.id },
    body: { userId: member.id },
  });
  return {
    openSession,
    friendGame,
    guestId: signups.find((signup) => signup.sponsorId).userId,
    emptySession: await createSession(server, people),
    lockedSession: await createLocked([admin, member]),
    sessionWithOwnOffers: await createWithOffers([admin, member]),
    sessionWithPeerOffer: await createWithOffers([peer]),
  };
}

async function createClubSchedule(server: TestServer, people) {
  const { staff, club, group, member } = people;
  const params = { id: club.id };
  const joiners = [member];
  const { id } = await createRequest(server, people, { time: '09:00', joiners });
  return {
    suggestedRequest: await staff.call('suggestTime', {
      params: { id },
      body: { start: toInstant(BOOKING_DATE, '10:00') },
    }),
    pendingRequest: await createRequest(server, people, { time: '16:00', joiners }),
    comingBooking: await createBooking(server, people, { joiners }),
    block: await staff.call('createCourtBlock', {
      params,
      body: { court: 4, ...getHoursInterval(BOOKING_DATE, '06:00', '07:00') },
    }),
    rate: await staff.call('createClubRate', {
      params,
      body: { groupId: group.id, rateFils: 18_000 },
    }),
  };
}

/** A weekly series whose second occurrence is skipped. */
async function createSeries({ admin, group, venue }) {
  const { id, occurrences } = await admin.call('createSeries', {
    params: { id: group.id },
    body: { ...SERIES_PLAN, clubId: venue.id },
  });
  return admin.call('skipSeriesOccurrence', { params: { id, date: occurrences[1].date } });
}

async function createCalendarFeed(user) {
  await user.call('createCalendarLink');
  const { url } = await user.call('getCalendarLink');
  const [feedId, secret] = url.split('/').slice(-3);
  return { feedId, secret };
}

export async function createTenant(server: TestServer) {
  const people = await createPeople(server);
  const { admin, member, removedMember, group, venue } = people;
  const playedBooking = await createPlayedBooking(server, people);
  const runningBooking = await createRunningBooking(server, people);
  await admin.call('removeMember', { params: { id: group.id, userId: removedMember.id } });
  const image = await createBlankImage().png().toBuffer();
  const { courtMapUrl } = await admin.call('saveCourtMap', {
    params: { id: group.id, clubId: venue.id },
    body: image,
  });

  return {
    ...people,
    ...(await createComingSessions(server, people)),
    ...(await createClubSchedule(server, people)),
    playedBooking,
    runningBooking,
    image,
    courtMapId: courtMapUrl.split('/').at(-1),
    series: await createSeries(people),
    calendarFeed: await createCalendarFeed(member),
    memberNotice: (await member.call('listNotices')).items[0],
  };
}

export type Tenant = Awaited<ReturnType<typeof createTenant>>;
