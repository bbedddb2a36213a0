import { getEarlier, type ClubSchedule, type Instant, type Interval } from '@arba/domain';
import { IsNull, MoreThan, Or, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import { CourtRequestEntity } from '#modules/bookings/court-request.entity';
import { ClubEntity } from '#modules/clubs/club.entity';
import { ClubRateEntity } from './club-rate.entity';
import { CourtAllocationEntity } from './court-allocation.entity';
import { CourtBlockEntity } from './court-block.entity';

/** The blocks that may have an occurrence after `instant`. */
export function selectBlocksAfter(
  db: EntityManager,
  clubId: string,
  instant: Instant,
): SelectQueryBuilder<CourtBlockEntity> {
  return db
    .createQueryBuilder(CourtBlockEntity, 'block')
    .where({ clubId, expiresAt: Or(IsNull(), MoreThan(instant)) });
}

/**
 * The requests that book or hold a court between `start` and `end`, or with no `end`, ever after.
 * With `courts`, only those on one of them.
 */
export function selectAllocatedRequests(
  db: EntityManager,
  clubId: string,
  { start, end }: { start: Instant; end: Instant | null },
  courts: number[] | null = null,
): SelectQueryBuilder<CourtRequestEntity> {
  return db
    .createQueryBuilder(CourtRequestEntity, 'request')
    .where(
      `request.id IN (SELECT "requestId" FROM court_allocations
        WHERE "clubId" = :clubId AND tstzrange(start, "end") && tstzrange(:start, :end)
          AND (CAST(:allocatedCourts AS smallint[]) IS NULL OR court = ANY(:allocatedCourts)))`,
      { clubId, start, end, allocatedCourts: courts },
    )
    .orderBy({ 'request.start': 'ASC', 'request.courtNumbers': 'ASC' });
}

/** Loads what decides availability and prices during `ranges`, in four queries. */
export async function loadSchedule(
  db: EntityManager,
  clubId: string,
  ranges: [Interval, ...Interval[]],
): Promise<Omit<ClubSchedule, 'blocks'> & { blocks: CourtBlockEntity[] }> {
  const earliestStart = ranges.map((range) => range.start).reduce(getEarlier);
  const { courts, openingHours, rateFils } = await db.findOneByOrFail(ClubEntity, { id: clubId });
  const rates = await db.find(ClubRateEntity, { where: { clubId }, order: { sequence: 'DESC' } });
  const blocks = await selectBlocksAfter(db, clubId, earliestStart).getMany();
  const allocations = await db
    .createQueryBuilder(CourtAllocationEntity, 'allocation')
    .where({ clubId })
    .andWhere('tstzrange(start, "end") && ANY(CAST(:ranges AS tstzrange[]))', {
      ranges: ranges.map(({ start, end }) => `[${start},${end})`),
    })
    .getMany();
  return { courts, openingHours, rateFils, rates, blocks, allocations };
}
