import { toBookingEvent, type Club, type Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { selectAllocatedRequests } from '#modules/availability/club-schedule';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { ClubStaffEntity } from './club-staff.entity';
import { ClubStaffService } from './club-staff.service';
import { getClubView, loadClubPage } from './club-views';
import { selectConnectedClubs, selectVenues } from './club-visibility';
import { ClubEntity } from './club.entity';
import { lockClub } from './lock-club';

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
    return getClubView(context, id);
  }

  listClubs(context: RequestContext<'listClubs'>): Promise<Page<Club>> {
    const { db, userId, query } = context;
    const { bookingMode, search } = query;
    const builder = bookingMode === 'app' ? selectConnectedClubs(db) : selectVenues(db, userId);
    builder.andWhere('strpos(lower(club.name), lower(:search)) > 0', { search });
    return loadClubPage(context, builder);
  }

  listWorkplaces(context: RequestContext<'listWorkplaces'>): Promise<Page<Club>> {
    const { db, userId } = context;
    const builder = db
      .createQueryBuilder(ClubEntity, 'club')
      .innerJoin(ClubStaffEntity, 'staff', 'staff.clubId = club.id')
      .where('staff.userId = :userId', { userId });
    return loadClubPage(context, builder);
  }

  async updateClub(context: RequestContext<'updateClub'>): Promise<Club> {
    const { db, body } = context;
    const { id } = await lockClub(db, context.params.id);
    if (body.courts) await requireNoBookingAbove(context, id, body.courts);
    await db.save(ClubEntity, { ...body, id });
    this.publishClub(context, id);
    return getClubView(context, id);
  }

  /** Tells the club's staff to read its details, blocks and rates again. */
  publishClub(work: UnitOfWork, clubId: string): void {
    this.live.publish(work, [clubId], { topic: 'club', ids: [clubId] });
  }
}
