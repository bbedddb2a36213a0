import {
  MAX_CLUB_BLOCKS,
  getBlockExpiry,
  getBlockOccurrences,
  getBlockedCourts,
  getLater,
  isBefore,
  isKeptFor,
  toBookingEvent,
  toGstDate,
  toInterval,
  type CourtBlock,
  type CourtBlockInput,
  type Page,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { ClubsService } from '#modules/clubs/clubs.service';
import { lockClub } from '#modules/clubs/lock-club';
import { loadPage } from '#platform/database/pagination';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { requireKnownGroup } from './club-groups';
import { selectAllocatedRequests, selectBlocksAfter } from './club-schedule';
import { CourtBlockEntity } from './court-block.entity';

/** The error's `names` are the conflicting parties, and its `dates` the occurrences to skip. */
async function requireNoCollision(
  { db, now }: UnitOfWork,
  clubId: string,
  block: CourtBlockInput,
): Promise<void> {
  const range = { start: getLater(block.start, now), end: getBlockExpiry(block) };
  const requests = await selectAllocatedRequests(
    db,
    clubId,
    range,
    getBlockedCourts(block),
  ).getMany();
  const collisions = requests
    .filter((request) => !isKeptFor(block, request.groupId))
    .flatMap((request) => {
      const slot = toInterval(toBookingEvent(request));
      return getBlockOccurrences(block, slot).map((occurrence) => ({
        name: request.partyName,
        start: slot.start,
        date: toGstDate(occurrence.start),
      }));
    });
  if (!collisions[0]) return;
  throw new ApiError('block_collides', {
    count: collisions.length,
    startAt: collisions[0].start,
    names: [...new Set(collisions.map(({ name }) => name))].join(', '),
    dates: [...new Set(collisions.map(({ date }) => date))].join(','),
  });
}

@Injectable()
export class CourtBlocksService {
  constructor(private readonly clubs: ClubsService) {}

  listBlocks({
    db,
    now,
    params,
    query,
  }: RequestContext<'listCourtBlocks'>): Promise<Page<CourtBlock>> {
    return loadPage(selectBlocksAfter(db, params.id, now), query, ['start', 'id']);
  }

  getBlock({ db }: UnitOfWork, params: { id: string; blockId: string }): Promise<CourtBlock> {
    return db.findOneByOrFail(CourtBlockEntity, { clubId: params.id, id: params.blockId });
  }

  async createBlock(context: RequestContext<'createCourtBlock'>): Promise<CourtBlock> {
    const { db, now, params, body } = context;
    if ((await selectBlocksAfter(db, params.id, now).getCount()) >= MAX_CLUB_BLOCKS) {
      throw new ApiError('too_many', { limit: MAX_CLUB_BLOCKS });
    }
    return this.saveBlock(context, params.id, body);
  }

  async updateBlock(context: RequestContext<'updateCourtBlock'>): Promise<CourtBlock> {
    const { id, clubId } = await this.getBlock(context, context.params);
    return this.saveBlock(context, clubId, { ...context.body, id });
  }

  async deleteBlock(context: RequestContext<'deleteCourtBlock'>): Promise<void> {
    const { id, clubId } = await this.getBlock(context, context.params);
    await context.db.delete(CourtBlockEntity, { id });
    this.clubs.publishClub(context, clubId);
  }

  private async saveBlock(
    work: UnitOfWork,
    clubId: string,
    block: CourtBlockInput & { id?: string },
  ): Promise<CourtBlock> {
    const { db, now } = work;
    const { courts } = await lockClub(db, clubId);
    const expiresAt = getBlockExpiry(block);
    if (expiresAt && !isBefore(now, expiresAt)) throw new ApiError('block_in_past');
    if (getBlockedCourts(block).some((court) => court > courts)) {
      throw ApiError.forFields({ court: { code: 'too_large', params: { limit: courts } } });
    }
    await requireKnownGroup(db, clubId, block.groupId);
    await requireNoCollision(work, clubId, block);

    const { id } = await db.save(CourtBlockEntity, { ...block, clubId, expiresAt });
    this.clubs.publishClub(work, clubId);
    return this.getBlock(work, { id: clubId, blockId: id });
  }
}
