import { randomUUID } from 'node:crypto';
import { idSchema } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { EXPECTED_ACCESS } from '../support/routes/expectedAccess';
import { getSampleInputs } from '../support/routes/sampleInputs';
import { getValue, listValues, replaceValue } from '../support/routes/valuePaths';
import { setUpRoutes } from './setUpRoutes';

const { server, routes, callers, tenant, otherTenant } = await setUpRoutes();

it('has an expectation for exactly the routes that the server has', () => {
  expect(routes.map((route) => route.name).sort()).toEqual(Object.keys(EXPECTED_ACCESS).sort());
});

it.each(routes)('$name is for $audience', async ({ name, createInput, statuses }) => {
  const actualStatuses = {};
  for (const [role, caller] of Object.entries(callers)) {
    actualStatuses[role] = (await caller.request(name, await createInput())).status;
  }

  expect(actualStatuses).toEqual(statuses);
});

describe("another tenant's id under the caller's own resource", () => {
  const [inputs, otherInputs] = [tenant, otherTenant].map(getSampleInputs);
  const cases = routes.flatMap(({ name, caller }) =>
    listValues(inputs[name])
      .filter(({ value }) => idSchema.safeParse(value).success)
      .map(({ path }) => ({
        name,
        field: path.join('.'),
        otherId: getValue(otherInputs[name], path),
        sendId: (id) => caller.request(name, replaceValue(inputs[name], path, id)),
      })),
  );
  const pathCases = cases.filter(({ field }) => /^params\.(?!id$)/.test(field));
  const bodyCases = cases.filter(({ field }) => field.startsWith('body.'));

  it.each(pathCases)('answers 404 as $field of $name', async ({ sendId, otherId }) => {
    const { status, data } = await sendId(otherId);

    expect(status, data.code).toBe(404);
  });

  it.each(bodyCases)(
    'is refused like an unknown id as $field of $name',
    async ({ sendId, otherId }) => {
      const { status, data } = await sendId(otherId);

      expect(status).toBeOneOf([400, 404, 409]);
      expect(data).toEqual((await sendId(randomUUID())).data);
    },
  );
});

describe('the responses of all routes', async () => {
  const { admin, member, peer, playedBooking, runningBooking } = tenant;
  const responsesByRole = {};
  for (const role of ['admin', 'member', 'removedMember', 'staff', 'otherStaff']) {
    responsesByRole[role] = [];
    for (const { name, createInput } of routes) {
      const { data } = await callers[role].request(name, await createInput());
      const text = Buffer.isBuffer(data) ? data.toString() : JSON.stringify(data);
      responsesByRole[role].push({ name, text });
    }
  }

  const { rows: accounts } = await server.database.query(
    `SELECT id, email FROM users WHERE email LIKE '%@example.com'`,
  );
  const { items: charges } = await admin.call('getSessionCharges', {
    params: { id: playedBooking.sessionId },
  });
  const peerArrivals = await Promise.all(
    [playedBooking, runningBooking].map(async ({ sessionId }) => {
      const { signups } = await admin.call('getSession', { params: { id: sessionId } });
      return signups.find((signup) => signup.userId === peer.id).checkInAt;
    }),
  );

  /** The routes whose response to `role` contains any of `values`. */
  function findRoutesShowing(role: string, values: string[]) {
    return responsesByRole[role]
      .filter(({ text }) => values.some((value) => text.includes(value)))
      .map(({ name }) => name);
  }

  it.each(Object.keys(responsesByRole))('show %s only their own e-mail address', (role) => {
    const otherEmails = accounts
      .filter(({ id }) => id !== callers[role].id)
      .map(({ email }) => email);

    expect(findRoutesShowing(role, [callers[role].email])).toContain('getMe');
    expect(findRoutesShowing(role, otherEmails)).toEqual([]);
  });

  it.each(['member', 'removedMember', 'staff'])("show %s nobody else's charges", (role) => {
    const otherChargeIds = charges
      .filter(({ userId }) => userId !== callers[role].id)
      .map(({ id }) => id);

    expect(findRoutesShowing('admin', otherChargeIds)).toContain('getSessionCharges');
    expect(findRoutesShowing(role, otherChargeIds)).toEqual([]);
  });

  it('name no other player in the working that a member reads', () => {
    expect(findRoutesShowing('member', [member.id])).toContain('getSessionCharges');
    expect(findRoutesShowing('member', [peer.id])).not.toContain('getSessionCharges');
  });

  it.each(['member', 'removedMember'])("show %s nobody else's arrival time", (role) => {
    expect(findRoutesShowing('admin', peerArrivals)).toContain('getSession');
    expect(findRoutesShowing(role, peerArrivals)).toEqual([]);
  });

  it('show staff an arrival time on the desk list only', () => {
    expect(findRoutesShowing('staff', peerArrivals)).toEqual(['getDeskDay']);
  });

  it("show another club's staff none of the players", () => {
    expect(findRoutesShowing('otherStaff', [admin.id, member.id, peer.id])).toEqual([]);
  });
});
