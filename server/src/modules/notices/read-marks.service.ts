import { ACTIVE_SESSION_STATES, type Page, type ResponseOf, type UnreadNotice } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, IsNull, LessThanOrEqual, type FindOptionsWhere } from 'typeorm';
import { findSessionMemberIds } from '#modules/sessions/session-members';
import { SignupEntity } from '#modules/sessions/signup.entity';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { NoticeEntity } from './notice.entity';

/** Which notices have been read: by the caller, and by the players whom a session promoted. */
@Injectable()
export class ReadMarksService {
  constructor(private readonly live: LiveUpdates) {}

  async listUnread({
    db,
    userId,
    query,
  }: RequestContext<'listUnreadNotices'>): Promise<Page<UnreadNotice>> {
    const builder = db
      .createQueryBuilder(NoticeEntity, 'notice')
      .where({ userId, readAt: IsNull() });
    const page = await loadPage(builder, query, ['sequence'], 'DESC');
    return mapPage(page, ({ id, kind, sessionId }) => ({ id, kind, sessionId }));
  }

  async markRead(context: RequestContext<'markNoticeRead'>): Promise<void> {
    const { db, now, userId, params, body } = context;
    const notice = await db.findOneBy(NoticeEntity, { id: params.id, userId });
    if (!notice) throw new ApiError('not_found');

    const sequence = body.includesOlder ? LessThanOrEqual(notice.sequence) : notice.sequence;
    const criteria = { userId, sequence, readAt: IsNull() };
    await this.announceSeenPromotions(context, criteria);
    await db.update(NoticeEntity, criteria, { readAt: now });
    this.live.publish(context, [userId], { topic: 'notice', ids: [] });
  }

  /** A player who has checked in, or has joined again since, knows of their place. */
  async getUnseenPromotions({
    db,
    params,
  }: RequestContext<'getUnseenPromotions'>): Promise<ResponseOf<'getUnseenPromotions'>> {
    const signups = await db
      .createQueryBuilder(SignupEntity, 'signup')
      .innerJoin(
        NoticeEntity,
        'notice',
        'notice.userId = signup.userId AND notice.sessionId = signup.sessionId',
      )
      .where({ sessionId: params.id, status: 'confirmed', checkInAt: IsNull() })
      .andWhere(`notice.kind = 'promoted' AND notice.readAt IS NULL`)
      .andWhere('notice.createdAt >= signup.joinedAt')
      .getMany();
    return { userIds: signups.map((signup) => signup.userId) };
  }

  /** Tells the admins of each coming session that has a promotion among the `criteria` notices. */
  private async announceSeenPromotions(
    work: UnitOfWork,
    criteria: FindOptionsWhere<NoticeEntity>,
  ): Promise<void> {
    const promotions = await work.db.find(NoticeEntity, {
      where: { ...criteria, kind: 'promoted', session: { state: In(ACTIVE_SESSION_STATES) } },
      relations: { session: true },
    });
    for (const session of promotions.flatMap((promotion) => promotion.session ?? [])) {
      const adminIds = await findSessionMemberIds(work.db, session, 'admin');
      this.live.publish(work, adminIds, { topic: 'notice', ids: [session.id] });
    }
  }
}
