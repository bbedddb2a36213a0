import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

it('gives a repeated write its first answer', async () => {
  const user = await server.createUser();
  const key = randomUUID();

  const first = await user.request('createGroup', { body: { name: 'Once' } }, key);
  const repeat = await user.request('createGroup', { body: { name: 'Once' } }, key);

  expect(repeat.data).toEqual(first.data);
});

it('applies simultaneous copies of a write once', async () => {
  const user = await server.createUser();
  const key = randomUUID();

  await Promise.all(
    [1, 2, 3, 4].map(() => user.request('createGroup', { body: { name: 'Once' } }, key)),
  );

  expect((await user.call('listGroups')).items).toHaveLength(1);
});

it('does not rejoin a player when their earlier join is repeated after a drop', async () => {
  const fixture = await createGroup(server, { playerCount: 0 });
  const params = { id: (await createSession(server, fixture)).id };
  const key = randomUUID();
  await fixture.admin.request('joinSession', { params }, key);
  await fixture.admin.call('dropSession', { params });

  await fixture.admin.request('joinSession', { params }, key);

  const { signups } = await fixture.admin.call('getSession', { params });
  expect(signups).toMatchObject([{ status: 'dropped' }]);
});

it('gives a repeated refused write the same refusal', async () => {
  const fixture = await createGroup(server, { playerCount: 0 });
  const params = { id: (await createSession(server, fixture)).id };
  const key = randomUUID();
  await fixture.admin.request('dropSession', { params }, key);
  await fixture.admin.call('joinSession', { params });

  const repeat = await fixture.admin.request('dropSession', { params }, key);

  expect(repeat).toMatchObject({ status: 409, data: { code: 'not_signed_up' } });
});

it('answers 422 when a key is reused for another request', async () => {
  const user = await server.createUser();
  const key = randomUUID();
  await user.request('createGroup', { body: { name: 'First' } }, key);

  const response = await user.request('createGroup', { body: { name: 'Second' } }, key);

  expect(response.status).toBe(422);
});

it('refuses a write whose key is not a uuid', async () => {
  const user = await server.createUser();

  const response = await user.request('createGroup', { body: { name: 'No key' } }, '');

  expect(response).toMatchObject({ status: 400, data: { code: 'idempotency_key_required' } });
});
