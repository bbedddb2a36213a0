import type { Page, PastSession, ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { getMyReliability, listMyHistory } from './history-views';

@Controller()
export class HistoryController {
  @Route('listMyHistory', 'signedIn')
  listMyHistory(@Context() context: RequestContext<'listMyHistory'>): Promise<Page<PastSession>> {
    return listMyHistory(context);
  }

  @Route('getMyReliability', 'signedIn')
  getMyReliability(
    @Context() context: RequestContext<'getMyReliability'>,
  ): Promise<ResponseOf<'getMyReliability'>> {
    return getMyReliability(context);
  }
}
