import { getNoticeDefinition, type Notice, type Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import { UserEntity } from '#modules/users/user.entity';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { NoticeMailer } from './notice-mailer';
import { selectNotices, toNotice } from './notice-views';
import { NoticeEntity } from './notice.entity';

export type NewNotice = Pick<NoticeEntity, 'kind'> &
  Partial<Pick<NoticeEntity, 'sessionId' | 'groupId' | 'actorId' | 'params'>>;

@Injectable()
export class NoticesService {
  constructor(
    private readonly live: LiveUpdates,
    private readonly noticeMailer: NoticeMailer,
  ) {}

  /** Puts `notice` in the Inbox of each of `userIds` who has an account, and e-mails an urgent one. */
  async sendNotice(work: UnitOfWork, userIds: string[], notice: NewNotice): Promise<void> {
    const { db, now } = work;
    const recipients = await db.find(UserEntity, {
      select: { id: true },
      where: { id: In(userIds), kind: 'account' },
    });
    if (recipients.length === 0) return;

    const recipientIds = recipients.map((recipient) => recipient.id);
    const { identifiers } = await db.insert(
      NoticeEntity,
      recipientIds.map((userId) => ({ params: {}, ...notice, userId, createdAt: now })),
    );
    if (getNoticeDefinition(notice.kind).emailCategory) {
      await this.noticeMailer.enqueueMail(
        work,
        identifiers.map((row) => ({ noticeId: row.id })),
      );
    }
    this.live.publish(work, recipientIds, { topic: 'notice', ids: [] });
  }

  async listNotices({ db, userId, query }: RequestContext<'listNotices'>): Promise<Page<Notice>> {
    return mapPage(
      await loadPage(selectNotices(db).where({ userId }), query, ['sequence'], 'DESC'),
      toNotice,
    );
  }
}
