import type { ResponseOf } from '@arba/domain';
import { Controller, type StreamableFile } from '@nestjs/common';

import { Context, Route, type CallerContext, type PublicContext } from '#platform/http/route';

import { CalendarService } from './calendar.service';

@Controller()
export class CalendarController {
  constructor(private readonly calendar: CalendarService) {}

  @Route('getCalendarLink', 'signedIn')
  getCalendarLink(@Context() context: CallerContext): Promise<ResponseOf<'getCalendarLink'>> {
    return this.calendar.getLink(context);
  }

  @Route('createCalendarLink', 'signedIn')
  createCalendarLink(@Context() context: CallerContext): Promise<void> {
    return this.calendar.createLink(context);
  }

  @Route('revokeCalendarLink', 'signedIn')
  revokeCalendarLink(@Context() context: CallerContext): Promise<void> {
    return this.calendar.revokeLink(context);
  }

  @Route('getCalendarFeed', 'public')
  getCalendarFeed(@Context() context: PublicContext<'getCalendarFeed'>): Promise<StreamableFile> {
    return this.calendar.getFeed(context);
  }
}
