import type { Rules } from '@arba/domain';
import { createGroup, createSession, getInstantIn } from './factories';
import type { TestServer, TestUser } from './testServer';

type JoinedSessionOptions = Parameters<typeof createSession>[2] & {
  joinerCount: number;
  rules?: Partial<Rules>;
};

/** A new group's session, joined by all `joinerCount` players but not by the admin. */
export async function createJoinedSession(
  server: TestServer,
  { joinerCount, rules, ...options }: JoinedSessionOptions,
) {
  const fixture = await createGroup(server, { playerCount: joinerCount, rules });
  const session = await createSession(server, fixture, { joiners: fixture.players, ...options });
  return { ...fixture, session, params: { id: session.id }, path: `/sessions/${session.id}` };
}

/** As `createJoinedSession`, an hour past its cut-off and five hours before its start. */
export function createLockedSession(server: TestServer, options: JoinedSessionOptions) {
  return createJoinedSession(server, {
    startsInMin: 5 * 60,
    cutoff: getInstantIn(server, -60),
    ...options,
  });
}

/** The kinds of `user`'s notices, oldest first. */
export async function listNoticeKinds(user: TestUser) {
  const { items } = await user.call('listNotices');
  return items.map((notice) => notice.kind).reverse();
}
