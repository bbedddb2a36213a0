import { addDaysTo, addMinutesTo, toGstDate } from '@arba/domain';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { getInstantOnDay, seedSession, type SeededGroup } from './group';

/** Booked, drawn and inside its check-in window. */
export async function seedImminentSession(
  group: SeededGroup,
): Promise<{ sessionId: string; requestId: string }> {
  const { lina, omar, sara, raj, tom, yusuf, nadia, jose, hessa } = group.people;
  const start = roundToNearestMinutes(addMinutesTo(group.server.now, 45), {
    nearestTo: 15,
  }).toISOString();
  const params = await seedSession(
    group,
    { start, courts: 2, cutoff: addMinutesTo(start, -24 * 60) },
    [lina, omar, sara, raj, tom, yusuf, nadia, jose],
  );

  const request = { id: (await lina.call('requestCourts', { params })).id };
  await lina.call('sendBookingMessage', {
    params: request,
    body: { text: 'Two courts side by side, if you can.' },
  });
  await hessa.call('confirmRequest', { params: request });
  await hessa.call('sendBookingMessage', {
    params: request,
    body: { text: 'Done. New balls are at the desk.' },
  });

  await lina.call('createDraw', { params, body: { round: 1 } });
  await sara.call('checkIn', { params, body: { method: 'geofence' } });
  await tom.call('reportRunningLate', { params });
  return { sessionId: params.id, requestId: request.id };
}

/** Past its cut-off, with a place on offer to Mei on standby. */
export async function seedSessionWithOffer(group: SeededGroup): Promise<string> {
  const { sara, raj, tom, nadia, mei } = group.people;
  const { server, venueId } = group;
  const plan = {
    start: getInstantOnDay(server, 1, '19:30'),
    courts: 1,
    clubId: venueId,
    cutoff: addMinutesTo(server.now, -60),
  };
  const params = await seedSession(group, plan, [sara, raj, tom, nadia, mei]);
  await tom.call('offerPlace', { params });
  return params.id;
}

/** Full before its cut-off, so that a drop promotes Mei. */
export async function seedFullSession(group: SeededGroup): Promise<string> {
  const { lina, omar, yusuf, jose, mei, farah } = group.people;
  const start = getInstantOnDay(group.server, 3, '06:30');
  const { id } = await seedSession(group, { start, courts: 1 }, [
    lina,
    omar,
    yusuf,
    jose,
    mei,
    farah,
  ]);
  return id;
}

/** Short of players, with a court request that waits for the club. */
export async function seedOpenSession(group: SeededGroup): Promise<void> {
  const { lina, sara, raj, nadia, jose, farah } = group.people;
  const start = getInstantOnDay(group.server, 5, '20:00');
  const params = await seedSession(group, { start, courts: 2 }, [sara, raj, nadia, jose, farah]);
  await sara.call('addGuest', { params, body: { displayName: 'Petra', level: 4 } });
  await lina.call('requestCourts', { params });
}

/** Every Sunday evening, from next week. */
export async function seedSeries({
  server,
  people,
  groupId,
  venueId,
}: SeededGroup): Promise<string> {
  const { id } = await people.lina.call('createSeries', {
    params: { id: groupId },
    body: {
      clubId: venueId,
      weekdays: [7],
      time: '18:00',
      durationMin: 90,
      courts: 2,
      courtCostFils: 48_000,
      opensDaysBefore: 5,
      opensTime: '12:00',
      fromDate: addDaysTo(toGstDate(server.now), 7),
    },
  });
  return id;
}

export async function seedFriendGame({ server, people, clubId }: SeededGroup): Promise<string> {
  const { omar, raj } = people;
  const { id } = await omar.call('createSession', {
    body: {
      clubId,
      start: getInstantOnDay(server, 6, '08:00'),
      durationMin: 60,
      courts: 1,
      courtCostFils: 20_000,
    },
  });
  await omar.call('joinSession', { params: { id } });
  await omar.call('inviteCoPlayer', { params: { id }, body: { userId: raj.id } });
  await raj.call('joinSession', { params: { id } });
  return id;
}
