import type { ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { BlockedPeopleService } from './blocked-people.service';
import { allowPerson } from './person-access';
import { ReportsService } from './reports.service';

@Controller()
export class ModerationController {
  constructor(
    private readonly reports: ReportsService,
    private readonly blockedPeople: BlockedPeopleService,
  ) {}

  @Route('reportPerson', allowPerson('contact'))
  reportPerson(@Context() context: RequestContext<'reportPerson'>): Promise<void> {
    return this.reports.reportPerson(context);
  }

  @Route('blockPerson', allowPerson('contact'))
  blockPerson(@Context() context: RequestContext<'blockPerson'>): Promise<void> {
    return this.blockedPeople.blockPerson(context);
  }

  @Route('unblockPerson', 'signedIn')
  unblockPerson(@Context() context: RequestContext<'unblockPerson'>): Promise<void> {
    return this.blockedPeople.unblockPerson(context);
  }

  @Route('listBlockedPeople', 'signedIn')
  listBlockedPeople(
    @Context() context: RequestContext<'listBlockedPeople'>,
  ): Promise<ResponseOf<'listBlockedPeople'>> {
    return this.blockedPeople.listBlockedPeople(context);
  }
}
