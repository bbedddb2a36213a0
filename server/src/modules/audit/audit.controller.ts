import type { AuditEntry, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { allowSession } from '#modules/sessions/session-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { listAuditEntries } from './audit-views';

@Controller()
export class AuditController {
  @Route('listGroupAudit', allowGroup('admin'))
  listGroupAudit(@Context() context: RequestContext<'listGroupAudit'>): Promise<Page<AuditEntry>> {
    return listAuditEntries(context, { groupId: context.params.id });
  }

  @Route('listSessionAudit', allowSession('admin'))
  listSessionAudit(
    @Context() context: RequestContext<'listSessionAudit'>,
  ): Promise<Page<AuditEntry>> {
    return listAuditEntries(context, { sessionId: context.params.id });
  }
}
