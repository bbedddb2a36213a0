import { randomUUID } from 'node:crypto';
import {
  getLineupPlayers,
  getPlaceHolders,
  mapLineup,
  type DrawPlayer,
  type SessionState,
} from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { loadPeople } from '#modules/users/user-views';
import { DrawEntity } from './draw.entity';

export function loadDraws(db: EntityManager, sessionId: string): Promise<DrawEntity[]> {
  return db.find(DrawEntity, { where: { sessionId }, order: { round: 'ASC' } });
}

export function assignVersion(draw: Omit<DrawEntity, 'version'>): DrawEntity {
  return { ...draw, version: randomUUID() };
}

export async function saveDraws(db: EntityManager, draws: DrawEntity[]): Promise<void> {
  if (draws.length > 0) await db.upsert(DrawEntity, draws, ['sessionId', 'round']);
}

/** The session's place holders with their levels, in the order in which they got their places. */
export async function loadDrawPlayers(
  db: EntityManager,
  session: SessionState,
): Promise<DrawPlayer[]> {
  const userIds = getPlaceHolders(session).map((signup) => signup.userId);
  const people = await loadPeople(db, userIds);
  return people
    .map(({ id, level }) => ({ userId: id, level }))
    .sort((left, right) => userIds.indexOf(left.userId) - userIds.indexOf(right.userId));
}

/**
 * Gives `targetId` the slots of `sourceId` when the two are merged; a draw that has both keeps the
 * slot of `targetId`. It must run before the signups are moved.
 */
export async function replacePlayerInDraws(
  db: EntityManager,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const draws = await db
    .createQueryBuilder(DrawEntity, 'draw')
    .where('draw.sessionId IN (SELECT "sessionId" FROM signups WHERE "userId" = :userId)', {
      userId: sourceId,
    })
    .andWhere('strpos(concat(draw.courts, draw.resting), :sourceId) > 0', { sourceId })
    .setLock('pessimistic_write')
    .getMany();
  const replaced = draws.map((draw) => {
    const replacementId = getLineupPlayers(draw).includes(targetId) ? undefined : targetId;
    const lineup = mapLineup(draw, (userId) => (userId === sourceId ? replacementId : userId));
    return assignVersion({ ...draw, ...lineup });
  });
  await saveDraws(db, replaced);
}
