import { z } from 'zod';
import type { EndpointMap } from '../api/definitions';
import {
  bytesSchema,
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  textSchema,
} from '../api/schemas';
import {
  chargeSchema,
  chargeStatusSchema,
  debtSchema,
  entrySelectionSchema,
  gstMonthSchema,
  ledgerChargeSchema,
  ledgerFilterSchema,
  ledgerTotalsSchema,
  playerSumsSchema,
  sessionChargesSchema,
  sessionSumsSchema,
} from './schemas';

const chargeCommandEndpoint = {
  method: 'POST',
  params: idParamsSchema,
  body: z.object({ reason: textSchema.optional() }),
  response: chargeSchema,
} as const;

/** Under `/ledgers`, `id` is the id of a group or of a friend game. */
const ledgerQueryEndpoint = {
  method: 'GET',
  params: idParamsSchema,
  query: pageQuerySchema.extend(ledgerFilterSchema.shape),
  topics: ['ledger'],
} as const;

const ledgerPlayerParamsSchema = idParamsSchema.extend({ userId: idSchema });

/** Narrows a player's open charges to one session or one month. */
const balanceScopeSchema = z.object({
  sessionId: idSchema.optional(),
  month: gstMonthSchema.optional(),
});

export const ledgerEndpoints = {
  getSessionCharges: {
    method: 'GET',
    path: '/sessions/:id/charges',
    summary: "Read a session's charges and working; a player gets only their own charges",
    params: idParamsSchema,
    response: sessionChargesSchema,
    topics: ['ledger'],
  },
  setSessionPayee: {
    method: 'PUT',
    path: '/sessions/:id/payee',
    summary: 'Record the member who paid for the court, or null for the club desk',
    params: idParamsSchema,
    body: z.object({ payeeId: idSchema.nullable() }),
    response: emptySchema,
  },
  settleDeskReceipts: {
    method: 'POST',
    path: '/sessions/:id/receipts/settle',
    summary: 'Settle everything that the club desk ticked as paid',
    params: idParamsSchema,
    response: entrySelectionSchema,
  },
  claimPayment: {
    method: 'POST',
    path: '/sessions/:id/charges/claim',
    summary: "Report the caller's charges as paid, for an admin to confirm",
    params: idParamsSchema,
    response: emptySchema,
  },
  settleCharge: {
    ...chargeCommandEndpoint,
    path: '/charges/:id/settle',
    summary: 'Record the outstanding amount of a charge as paid or returned',
  },
  waiveCharge: {
    ...chargeCommandEndpoint,
    path: '/charges/:id/waive',
    summary: "Waive the outstanding amount of a charge; nobody else's share changes",
  },
  undoChargeEntries: {
    method: 'POST',
    path: '/ledgers/:id/undo',
    summary: 'Undo the payment or waiver from recordedAt, on each charge where it is the last',
    params: idParamsSchema,
    body: entrySelectionSchema,
    response: emptySchema,
  },
  getLedgerTotals: {
    ...ledgerQueryEndpoint,
    path: '/ledgers/:id/totals',
    summary: 'Sum the charges of a group or a friend game',
    query: ledgerFilterSchema,
    response: ledgerTotalsSchema,
  },
  listLedgerPlayers: {
    ...ledgerQueryEndpoint,
    path: '/ledgers/:id/players',
    summary: 'Sum charges by player: reported payments first, then the highest outstanding',
    response: createPageSchema(playerSumsSchema),
  },
  listLedgerSessions: {
    ...ledgerQueryEndpoint,
    path: '/ledgers/:id/sessions',
    summary: 'Sum charges by session, newest first',
    response: createPageSchema(sessionSumsSchema),
  },
  listLedgerCharges: {
    ...ledgerQueryEndpoint,
    path: '/ledgers/:id/players/:userId/charges',
    summary: "List one player's charges, newest first",
    params: ledgerPlayerParamsSchema,
    response: createPageSchema(ledgerChargeSchema),
  },
  settleBalance: {
    method: 'POST',
    path: '/ledgers/:id/players/:userId/settle',
    summary: "Settle a player's open charges; 409 if they do not add up to expectedFils",
    params: ledgerPlayerParamsSchema,
    body: balanceScopeSchema.extend({
      expectedFils: z.int().optional(),
      /** Confirms the reported payments and leaves other charges open. */
      isClaimedOnly: z.boolean().default(false),
    }),
    response: entrySelectionSchema,
  },
  declinePaymentClaim: {
    method: 'POST',
    path: '/ledgers/:id/players/:userId/decline',
    summary: 'Decline the payments that a player reported, and tell them',
    params: ledgerPlayerParamsSchema,
    body: balanceScopeSchema,
    response: emptySchema,
  },
  sendPaymentReminder: {
    method: 'POST',
    path: '/ledgers/:id/players/:userId/remind',
    summary: 'Remind a player privately of what they owe, at most once in 24 hours',
    params: ledgerPlayerParamsSchema,
    body: balanceScopeSchema,
    response: emptySchema,
  },
  exportLedger: {
    method: 'GET',
    path: '/groups/:id/ledger.csv',
    summary: "Export a group's charges as CSV, in the caller's language",
    params: idParamsSchema,
    query: z.object({ status: chargeStatusSchema.optional(), month: gstMonthSchema.optional() }),
    response: bytesSchema,
    produces: 'text/csv',
  },
  listMyDebts: {
    method: 'GET',
    path: '/me/debts',
    summary: 'Sum what the caller owes to each club desk and member',
    response: createPageSchema(debtSchema),
    topics: ['ledger'],
    isCachedOffline: true,
  },
  listMyOpenSessions: {
    method: 'GET',
    path: '/me/balance',
    summary: "Sum the caller's open charges by session, newest first",
    query: pageQuerySchema,
    response: createPageSchema(sessionSumsSchema),
    topics: ['ledger'],
  },
} satisfies EndpointMap;
