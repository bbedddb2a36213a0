import { MoreThan, type EntityManager } from 'typeorm';

import { lockGroup } from '#modules/groups/lock-group';
import type { UnitOfWork } from '#platform/database/unit-of-work';

import { SeriesOccurrenceEntity } from './series-occurrence.entity';
import { SeriesEntity } from './series.entity';

/**
 * Loads a series under its group's lock. Every command that locks several of a group's sessions
 * takes that lock first, so they cannot deadlock.
 */
export async function lockSeries(db: EntityManager, id: string): Promise<SeriesEntity> {
  const { groupId } = await db.findOneByOrFail(SeriesEntity, { id });
  await lockGroup(db, groupId);
  return db.findOneByOrFail(SeriesEntity, { id });
}

/** The occurrences whose sessions have not started, by start. */
export function findComingOccurrences(
  { db, now }: UnitOfWork,
  { id, groupId }: SeriesEntity,
): Promise<SeriesOccurrenceEntity[]> {
  return db.find(SeriesOccurrenceEntity, {
    where: { seriesId: id, session: { groupId, start: MoreThan(now) } },
    relations: { session: true },
    order: { session: { start: 'ASC' } },
  });
}
