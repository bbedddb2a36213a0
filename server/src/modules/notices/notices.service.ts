import { getNoticeDefinition, type Notice, type Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { loadPage, mapPage } from '#platform/database/pagination';
import { Transactions } from '#platform/database/transactions';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { RequestContext } from '#platform/http/route';
import { JobQueue, type EnqueueJobs } from '#platform/jobs/job-queue';
import { LiveUpdates } from '#platform/live/live-updates';
import { NoticeMailer } from './notice-mailer';
import { selectNotices, toNotice } from './notice-views';
import type { NoticeEntity } from './notice.entity';
import { findRecipientIds, getMaxRecipientCount, type Recipients } from './recipients';

export type NewNotice = Pick<NoticeEntity, 'kind'> &
  Partial<Pick<NoticeEntity, 'sessionId' | 'groupId' | 'actorId' | 'params'>>;

/** A notice for more people is delivered by a job, so that its command holds no lock meanwhile. */
const MAX_INLINE_RECIPIENTS = 100;

const INSERT_NOTICES_SQL = `
  INSERT INTO notices ("userId", kind, "sessionId", "groupId", "actorId", params, "createdAt")
  SELECT id, $2, $3, $4, $5, $6, $7 FROM users WHERE id = ANY($1) AND kind = 'account'
  RETURNING id, "userId"`;

interface Delivery {
  recipients: Recipients;
  notice: NewNotice;
}

@Injectable()
export class NoticesService {
  private readonly enqueueDeliveries: EnqueueJobs<Delivery>;

  constructor(
    private readonly live: LiveUpdates,
    private readonly noticeMailer: NoticeMailer,
    transactions: Transactions,
    jobs: JobQueue,
  ) {
    this.enqueueDeliveries = jobs.defineJob(
      'deliver_notice',
      (_, delivery) => transactions.run(null, (work) => this.deliverNotice(work, delivery)),
      { priority: -1 },
    );
  }

  /** Puts `notice` in the Inbox of each recipient who has an account, and e-mails an urgent one. */
  async sendNotice(work: UnitOfWork, recipients: Recipients, notice: NewNotice): Promise<void> {
    const recipientCount = await getMaxRecipientCount(work.db, recipients);
    if (recipientCount === 0) return;
    const delivery = { recipients, notice };
    if (recipientCount > MAX_INLINE_RECIPIENTS) await this.enqueueDeliveries(work, [delivery]);
    else await this.deliverNotice(work, delivery);
  }

  private async deliverNotice(work: UnitOfWork, { recipients, notice }: Delivery): Promise<void> {
    const userIds = await findRecipientIds(work.db, recipients);
    const { kind, sessionId, groupId, actorId, params = {} } = notice;
    const values = [userIds, kind, sessionId, groupId, actorId, params, work.now];
    const rows: Pick<NoticeEntity, 'id' | 'userId'>[] = await work.db.query(
      INSERT_NOTICES_SQL,
      values,
    );
    if (getNoticeDefinition(kind).emailCategory) {
      const mailJobs = rows.map((row) => ({ noticeId: row.id }));
      await this.noticeMailer.enqueueMail(work, mailJobs);
    }
    const recipientIds = rows.map((row) => row.userId);
    this.live.publish(work, recipientIds, { topic: 'notice', ids: [] });
  }

  async listNotices({ db, userId, query }: RequestContext<'listNotices'>): Promise<Page<Notice>> {
    return mapPage(
      await loadPage(selectNotices(db).where({ userId }), query, ['sequence'], 'DESC'),
      toNotice,
    );
  }
}
