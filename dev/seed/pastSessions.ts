import { addMinutesTo } from '@arba/domain';
import { getInstantOnDay, seedSession, type SeededGroup } from './group';

/** Each regular's arrival in minutes after the start; null is a no-show. */
const PAST_SESSIONS = [
  { daysAgo: 23, arrivals: [-12, -5, -3, 0, 14, -8, -2, 2], isSettled: true },
  { daysAgo: 16, arrivals: [-10, null, -6, -1, 4, -4, 0, -9], isSettled: true },
  { daysAgo: 9, arrivals: [-15, -2, -7, 23, 1, -3, -5, 0], isSettled: true },
  { daysAgo: 2, arrivals: [-9, 12, -4, 0, null, -6, 3, -1], isSettled: false },
];

async function seedFinishedSession(
  group: SeededGroup,
  daysAgo: number,
  arrivals: (number | null)[],
): Promise<{ id: string }> {
  const { server, people } = group;
  const { lina, omar, sara, raj, tom, yusuf, nadia, jose } = people;
  const regulars = [lina, omar, sara, raj, tom, yusuf, nadia, jose];
  const start = getInstantOnDay(server, -daysAgo, '06:30');

  await server.advanceTo(getInstantOnDay(server, -daysAgo - 3, '12:00'));
  const params = await seedSession(group, { start, courts: 2 }, regulars);
  await server.advanceTo(addMinutesTo(start, -30));
  await lina.call('createDraw', { params, body: { round: 1 } });
  for (const [index, player] of regulars.entries()) {
    const arrivalMin = arrivals[index];
    if (typeof arrivalMin !== 'number') continue;
    await server.advanceTo(addMinutesTo(start, arrivalMin));
    await player.call('checkIn', { params, body: { method: 'geofence' } });
  }
  await server.advanceTo(addMinutesTo(start, 125));
  return params;
}

/** Returns the id of the latest one, whose charges are still partly open. */
export async function seedPastSessions(group: SeededGroup): Promise<string> {
  const { lina, sara, raj } = group.people;
  let latestId = '';
  for (const { daysAgo, arrivals, isSettled } of PAST_SESSIONS) {
    const params = await seedFinishedSession(group, daysAgo, arrivals);
    await lina.call('setSessionPayee', { params, body: { payeeId: lina.id } });

    const { items } = await lina.call('getSessionCharges', { params });
    for (const { id, status, kind, userId } of items) {
      if (status !== 'open' || !(isSettled || userId === sara.id)) continue;
      if (kind === 'noShow')
        await lina.call('waiveCharge', { params: { id }, body: { reason: 'Flat tyre' } });
      else await lina.call('settleCharge', { params: { id } });
    }
    if (!isSettled) await raj.call('claimPayment', { params });
    latestId = params.id;
  }
  return latestId;
}
