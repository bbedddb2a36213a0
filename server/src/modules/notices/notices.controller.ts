import type { EmailSettings, Notice, Page, ResponseOf, UnreadNotice } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowSession } from '#modules/sessions/session-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { EmailSettingsService } from './email-settings.service';
import { NoticesService } from './notices.service';
import { ReadMarksService } from './read-marks.service';

@Controller()
export class NoticesController {
  constructor(
    private readonly notices: NoticesService,
    private readonly readMarks: ReadMarksService,
    private readonly emailSettings: EmailSettingsService,
  ) {}

  @Route('listNotices', 'signedIn')
  listNotices(@Context() context: RequestContext<'listNotices'>): Promise<Page<Notice>> {
    return this.notices.listNotices(context);
  }

  @Route('listUnreadNotices', 'signedIn')
  listUnreadNotices(
    @Context() context: RequestContext<'listUnreadNotices'>,
  ): Promise<Page<UnreadNotice>> {
    return this.readMarks.listUnread(context);
  }

  @Route('markNoticeRead', 'signedIn')
  markNoticeRead(@Context() context: RequestContext<'markNoticeRead'>): Promise<void> {
    return this.readMarks.markRead(context);
  }

  @Route('getUnseenPromotions', allowSession('admin'))
  getUnseenPromotions(
    @Context() context: RequestContext<'getUnseenPromotions'>,
  ): Promise<ResponseOf<'getUnseenPromotions'>> {
    return this.readMarks.getUnseenPromotions(context);
  }

  @Route('getEmailSettings', 'signedIn')
  getEmailSettings(
    @Context() { db, userId }: RequestContext<'getEmailSettings'>,
  ): Promise<EmailSettings> {
    return this.emailSettings.getSettings(db, userId);
  }

  @Route('updateEmailSettings', 'signedIn')
  updateEmailSettings(
    @Context() context: RequestContext<'updateEmailSettings'>,
  ): Promise<EmailSettings> {
    return this.emailSettings.updateSettings(context);
  }
}
