import { addMinutesTo, type AttendanceMark, type ChargeKind } from '@arba/domain';
import { createSession, type GroupFixture } from './factories';
import type { TestServer, TestUser } from './testServer';

type PlayedOptions = Parameters<typeof createSession>[2] & {
  /** One entry for each of the first players of the group; null is a no-show. */
  minutesLate?: (number | null)[];
};

/** A finished session that began an hour ago; by default three players came on time. */
export async function createPlayedSession(
  server: TestServer,
  fixture: GroupFixture,
  { minutesLate = [0, 0, 0], ...options }: PlayedOptions = {},
) {
  const joiners = fixture.players.slice(0, minutesLate.length);
  const { id, start } = await createSession(server, fixture, {
    startsInMin: -60,
    joiners,
    ...options,
  });
  const marks = minutesLate.map((minutes, index): AttendanceMark => {
    const userId = joiners[index].id;
    return minutes === null
      ? { userId, attendance: 'noShow' }
      : { userId, attendance: 'present', checkInAt: addMinutesTo(start, minutes) };
  });
  return fixture.admin.call('finishSession', { params: { id }, body: { marks } });
}

export async function findCharge(
  viewer: TestUser,
  sessionId: string,
  player: { id: string },
  kind: ChargeKind = 'share',
) {
  const { items } = await viewer.call('getSessionCharges', { params: { id: sessionId } });
  return items.find((charge) => charge.playerId === player.id && charge.kind === kind);
}
