import type { Notice, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { NoticesService } from './notices.service';

@Controller()
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Route('listNotices', 'signedIn')
  listNotices(@Context() context: RequestContext<'listNotices'>): Promise<Page<Notice>> {
    return this.notices.listNotices(context);
  }
}
