import { describeNotice, getNoticeDefinition } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { JobQueue, type EnqueueJobs } from '#platform/jobs/job-queue';
import { translateMail } from '#platform/mail/mail-strings';
import { Mailer } from '#platform/mail/mailer';
import { Settings } from '#platform/settings';
import { EmailSettingsService } from './email-settings.service';
import { selectNotices, toNotice } from './notice-views';

const EMAIL_SETTINGS_PATH = '/settings/notices';

interface NoticeMailJob {
  noticeId: string;
}

@Injectable()
export class NoticeMailer {
  readonly enqueueMail: EnqueueJobs<NoticeMailJob>;

  constructor(
    private readonly settings: Settings,
    private readonly mailer: Mailer,
    private readonly emailSettings: EmailSettingsService,
    jobs: JobQueue,
  ) {
    this.enqueueMail = jobs.defineJob('mail_notice', (work, job) => this.mailNotice(work, job));
  }

  private async mailNotice({ db }: UnitOfWork, { noticeId }: NoticeMailJob): Promise<void> {
    const notice = await selectNotices(db)
      .innerJoinAndSelect('notice.user', 'user')
      .where({ id: noticeId })
      .getOne();
    if (!notice?.user.email) return;

    const { emailCategory } = getNoticeDefinition(notice.kind);
    const isEnabled = await this.emailSettings.getSettings(db, notice.userId);
    if (!emailCategory || !isEnabled[emailCategory]) return;

    const { publicUrl } = this.settings;
    const { email, locale } = notice.user;
    const { title, body, path } = describeNotice(toNotice(notice), locale);
    await this.mailer.sendMail(email, {
      locale,
      subject: title,
      heading: title,
      paragraphs: [body],
      link: { label: translateMail('openApp', locale), url: publicUrl + path },
      footerLink: {
        label: translateMail('chooseEmails', locale),
        url: publicUrl + EMAIL_SETTINGS_PATH,
      },
    });
  }
}
