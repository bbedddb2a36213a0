import type {
  Debt,
  LedgerCharge,
  LedgerTotals,
  Page,
  PlayerSums,
  EntrySelection,
  SessionSums,
} from '@arba/domain';
import { Controller, type StreamableFile } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowAdminOfBalance, allowLedger } from './ledger-access';
import { exportLedger } from './ledger-csv';
import * as views from './ledger-views';
import { SettlementService } from './settlement.service';

@Controller()
export class LedgerController {
  constructor(private readonly settlement: SettlementService) {}

  @Route('getLedgerTotals', allowLedger('admin'))
  getLedgerTotals(@Context() context: RequestContext<'getLedgerTotals'>): Promise<LedgerTotals> {
    return views.getLedgerTotals(context);
  }

  @Route('listLedgerPlayers', allowLedger('admin'))
  listLedgerPlayers(
    @Context() context: RequestContext<'listLedgerPlayers'>,
  ): Promise<Page<PlayerSums>> {
    return views.listLedgerPlayers(context);
  }

  @Route('listLedgerSessions', allowLedger('admin'))
  listLedgerSessions(
    @Context() context: RequestContext<'listLedgerSessions'>,
  ): Promise<Page<SessionSums>> {
    return views.listLedgerSessions(context);
  }

  @Route('listLedgerCharges', allowAdminOfBalance)
  listLedgerCharges(
    @Context() context: RequestContext<'listLedgerCharges'>,
  ): Promise<Page<LedgerCharge>> {
    return views.listLedgerCharges(context);
  }

  @Route('exportLedger', allowGroup('admin'))
  exportLedger(@Context() context: RequestContext<'exportLedger'>): Promise<StreamableFile> {
    return exportLedger(context);
  }

  @Route('settleBalance', allowAdminOfBalance)
  settleBalance(@Context() context: RequestContext<'settleBalance'>): Promise<EntrySelection> {
    return this.settlement.settleBalance(context);
  }

  @Route('undoChargeEntries', allowLedger('admin'))
  undoChargeEntries(@Context() context: RequestContext<'undoChargeEntries'>): Promise<object> {
    return this.settlement.undoChargeEntries(context);
  }

  @Route('declinePaymentClaim', allowAdminOfBalance)
  declinePaymentClaim(@Context() context: RequestContext<'declinePaymentClaim'>): Promise<object> {
    return this.settlement.declinePaymentClaim(context);
  }

  @Route('sendPaymentReminder', allowAdminOfBalance)
  sendPaymentReminder(@Context() context: RequestContext<'sendPaymentReminder'>): Promise<object> {
    return this.settlement.sendPaymentReminder(context);
  }

  @Route('listMyDebts', 'signedIn')
  listMyDebts(@Context() context: RequestContext<'listMyDebts'>): Promise<Page<Debt>> {
    return views.listMyDebts(context);
  }

  @Route('listMyOpenSessions', 'signedIn')
  listMyOpenSessions(
    @Context() context: RequestContext<'listMyOpenSessions'>,
  ): Promise<Page<SessionSums>> {
    return views.listMyOpenSessions(context);
  }
}
