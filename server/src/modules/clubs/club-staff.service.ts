import type { NamedItem, Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { ClubStaffEntity } from './club-staff.entity';
import { lockClub } from './lock-club';

@Injectable()
export class ClubStaffService {
  constructor(private readonly live: LiveUpdates) {
    live.addRoomResolver(async (db, userId) =>
      (await db.findBy(ClubStaffEntity, { userId })).map((staff) => staff.clubId),
    );
  }

  /** Does nothing more for someone who is already staff. */
  async addStaff(work: UnitOfWork, clubId: string, userId: string): Promise<void> {
    await work.db
      .createQueryBuilder()
      .insert()
      .into(ClubStaffEntity)
      .values({ clubId, userId })
      .orIgnore()
      .execute();
    this.publishStaffChange(work, clubId, userId);
  }

  async listStaff({
    db,
    params,
    query,
  }: RequestContext<'listClubStaff'>): Promise<Page<NamedItem>> {
    const builder = db
      .createQueryBuilder(ClubStaffEntity, 'staff')
      .innerJoinAndSelect('staff.user', 'user')
      .where({ clubId: params.id });
    const page = await loadPage(builder, query, ['userId']);
    return mapPage(page, ({ user }) => ({ id: user.id, name: user.displayName }));
  }

  async removeStaff(context: RequestContext<'removeClubStaff'>): Promise<void> {
    const { db } = context;
    const { id: clubId, userId } = context.params;
    await lockClub(db, clubId);
    const { affected } = await db.delete(ClubStaffEntity, { clubId, userId });
    if (affected === 0) throw new ApiError('not_found');
    if (!(await db.existsBy(ClubStaffEntity, { clubId }))) throw new ApiError('last_staff_member');
    this.publishStaffChange(context, clubId, userId);
  }

  private publishStaffChange(work: UnitOfWork, clubId: string, userId: string): void {
    this.live.publish(work, [clubId], { topic: 'club', ids: [clubId] });
    this.live.reconnectUser(work, userId);
  }
}
