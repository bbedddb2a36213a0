import type { Charge, EntrySelection, SessionCharges } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowSession } from '#modules/sessions/session-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowCharge } from './ledger-access';
import { SessionChargesService } from './session-charges.service';
import { SettlementService } from './settlement.service';

@Controller()
export class ChargesController {
  constructor(
    private readonly sessionCharges: SessionChargesService,
    private readonly settlement: SettlementService,
  ) {}

  @Route('getSessionCharges', allowSession('admin', 'player', 'formerMember'))
  getSessionCharges(
    @Context() context: RequestContext<'getSessionCharges'>,
  ): Promise<SessionCharges> {
    return this.sessionCharges.getSessionCharges(context);
  }

  @Route('setSessionPayee', allowSession('admin'))
  setSessionPayee(@Context() context: RequestContext<'setSessionPayee'>): Promise<object> {
    return this.sessionCharges.setSessionPayee(context);
  }

  @Route('settleDeskReceipts', allowSession('admin'))
  settleDeskReceipts(
    @Context() context: RequestContext<'settleDeskReceipts'>,
  ): Promise<EntrySelection> {
    return this.sessionCharges.settleDeskReceipts(context);
  }

  @Route('claimPayment', allowSession('admin', 'player', 'formerMember'))
  claimPayment(@Context() context: RequestContext<'claimPayment'>): Promise<object> {
    return this.sessionCharges.claimPayment(context);
  }

  @Route('settleCharge', allowCharge('admin'))
  settleCharge(@Context() context: RequestContext<'settleCharge'>): Promise<Charge> {
    return this.settlement.settleCharge(context);
  }

  @Route('waiveCharge', allowCharge('admin'))
  waiveCharge(@Context() context: RequestContext<'waiveCharge'>): Promise<Charge> {
    return this.settlement.waiveCharge(context);
  }
}
