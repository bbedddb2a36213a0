import type { ParsedInputOf } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { UserEntity } from '#modules/users/user.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { JobQueue, type EnqueueJobs } from '#platform/jobs/job-queue';
import { Mailer } from '#platform/mail/mailer';
import { RateLimiter } from '#platform/rate-limits/rate-limiter';
import { Settings } from '#platform/settings';
import { findVisibleMessage } from './visible-messages';

const REPORTS_PER_HOUR = 20;

type ReportJob = ParsedInputOf<'reportPerson'>['body'] & {
  reporterId: string;
  subjectId: string;
  messageText?: string;
};

async function describeUser({ db }: UnitOfWork, id: string): Promise<string> {
  const { displayName, email } = await db.findOneByOrFail(UserEntity, { id });
  return [displayName, email, `id ${id}`].filter(Boolean).join(', ');
}

/** E-mails reports of people and messages to the server's operator. */
@Injectable()
export class ReportsService {
  private readonly enqueueMail: EnqueueJobs<ReportJob>;

  constructor(
    private readonly settings: Settings,
    private readonly mailer: Mailer,
    private readonly rateLimiter: RateLimiter,
    jobs: JobQueue,
  ) {
    this.enqueueMail = jobs.defineJob('mail_report', (work, job) => this.mailReport(work, job));
  }

  async reportPerson(context: RequestContext<'reportPerson'>): Promise<void> {
    const { db, userId, params, body } = context;
    const message = body.messageId
      ? await findVisibleMessage(db, userId, params.id, body.messageId)
      : undefined;
    if (body.messageId && !message) throw new ApiError('not_found');

    await this.rateLimiter.consume('report', userId, REPORTS_PER_HOUR);
    await this.enqueueMail(context, [
      { ...body, reporterId: userId, subjectId: params.id, messageText: message?.text },
    ]);
  }

  private async mailReport(work: UnitOfWork, job: ReportJob): Promise<void> {
    const subject = `Arba report: ${job.reason}`;
    const paragraphs = [
      `Reported person: ${await describeUser(work, job.subjectId)}`,
      `Reported by: ${await describeUser(work, job.reporterId)}`,
    ];
    if (job.messageText) paragraphs.push(`Message ${job.messageId}: ${job.messageText}`);
    if (job.note) paragraphs.push(`Note: ${job.note}`);
    await this.mailer.sendMail(this.settings.operatorEmail, {
      locale: 'en',
      subject,
      heading: subject,
      paragraphs,
    });
  }
}
