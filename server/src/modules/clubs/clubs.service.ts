import { toBookingEvent, type Club, type Page, type PageQuery } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { SelectQueryBuilder } from 'typeorm';
import { selectAllocatedRequests } from '#modules/availability/club-schedule';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { ClubStaffEntity } from './club-staff.entity';
import { ClubStaffService } from './club-staff.service';
import { selectConnectedClubs, selectVenues } from './club-visibility';
import { ClubEntity } from './club.entity';
import { lockClub } from './lock-club';

function toClub({ createdBy, ...club }: ClubEntity, userId: string): Club {
  return { ...club, isOwnVenue: club.bookingMode === 'message' && createdBy === userId };
}

async function loadClubPage(
  builder: SelectQueryBuilder<ClubEntity>,
  query: PageQuery,
  userId: string,
): Promise<Page<Club>> {
  return mapPage(await loadPage(builder, query, ['name', 'id']), (club) => toClub(club, userId));
}

async function requireNoBookingAbove(
  { db, now }: UnitOfWork,
  clubId: string,
  courts: number,
): Promise<void> {
  const request = await selectAllocatedRequests(db, clubId, { start: now, end: null })
    .andWhere(':courts < ANY(request.courtNumbers)', { courts })
    .limit(1)
    .getOne();
  if (!request) return;
  const { start, courtNumbers } = toBookingEvent(request);
  throw new ApiError('court_in_use', { court: Math.max(...courtNumbers), startAt: start });
}

@Injectable()
export class ClubsService {
  constructor(
    private readonly staff: ClubStaffService,
    private readonly live: LiveUpdates,
  ) {}

  async createClub(context: RequestContext<'createClub'>): Promise<Club> {
    const { db, userId, body } = context;
    const { id } = await db.save(ClubEntity, { ...body, createdBy: userId });
    if (body.bookingMode === 'app') await this.staff.addStaff(context, id, userId);
    return this.getClub(context, id);
  }

  async getClub({ db, userId }: CallerContext, id: string): Promise<Club> {
    return toClub(await db.findOneByOrFail(ClubEntity, { id }), userId);
  }

  listClubs({ db, userId, query }: RequestContext<'listClubs'>): Promise<Page<Club>> {
    const { bookingMode, search } = query;
    const builder = bookingMode === 'app' ? selectConnectedClubs(db) : selectVenues(db, userId);
    builder.andWhere('strpos(lower(club.name), lower(:search)) > 0', { search });
    return loadClubPage(builder, query, userId);
  }

  listWorkplaces({ db, userId, query }: RequestContext<'listWorkplaces'>): Promise<Page<Club>> {
    const builder = db
      .createQueryBuilder(ClubEntity, 'club')
      .innerJoin(ClubStaffEntity, 'staff', 'staff.clubId = club.id')
      .where('staff.userId = :userId', { userId });
    return loadClubPage(builder, query, userId);
  }

  async updateClub(context: RequestContext<'updateClub'>): Promise<Club> {
    const { db, body } = context;
    const { id } = await lockClub(db, context.params.id);
    if (body.courts) await requireNoBookingAbove(context, id, body.courts);
    await db.save(ClubEntity, { ...body, id });
    this.publishClub(context, id);
    return this.getClub(context, id);
  }

  /** Tells the club's staff to read its details, blocks and rates again. */
  publishClub(work: UnitOfWork, clubId: string): void {
    this.live.publish(work, [clubId], { topic: 'club', ids: [clubId] });
  }
}
