import { addDaysTo, createRange, getHoursInterval, toGstDate } from '@arba/domain';
import { afterAll, expect, it } from 'vitest';
import { createApiClient } from '../../dev/support/apiClient';
import { createClubFixture, createRequest } from '../support/clubFactories';
import { startServerProcess } from '../support/serverProcess';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const secondProcess = await startServerProcess(server);
afterAll(() => secondProcess.stop());

/** The second process runs on the system clock, so this date is in the future for both. */
const date = addDaysTo(toGstDate(new Date().toISOString()), 730);

async function setUpOneCourtClub() {
  const fixture = await createClubFixture(server, { courts: 1 });
  const desks = [fixture.staff, createApiClient(secondProcess.origin, fixture.staff.token)];
  return { fixture, desks };
}

async function getSortedStatuses(requests) {
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

it('gives one booking when two processes confirm overlapping requests at once', async () => {
  const { fixture, desks } = await setUpOneCourtClub();
  const requests = await Promise.all(
    createRange(0, 5).map((index) =>
      createRequest(server, fixture, { date, time: `19:${index}0` }),
    ),
  );

  const statuses = await getSortedStatuses(
    requests.map(({ id }, index) => desks[index % 2].request('confirmRequest', { params: { id } })),
  );

  expect(statuses).toEqual([200, 409, 409, 409, 409, 409]);
});

it('gives a court to a booking or to a simultaneous block, never to both', async () => {
  const { fixture, desks } = await setUpOneCourtClub();
  const { id } = await createRequest(server, fixture, { date });

  const statuses = await getSortedStatuses([
    desks[0].request('confirmRequest', { params: { id } }),
    desks[1].request('createCourtBlock', {
      params: { id: fixture.club.id },
      body: { court: 1, ...getHoursInterval(date, '19:00', '20:00') },
    }),
  ]);

  expect(statuses).toEqual([200, 409]);
});
