import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { workingStepSchema } from '../split/working';
import { personSchema } from '../users/schemas';

const chargeKindSchema = z.enum(['late', 'noShow', 'share']);
export const chargeStatusSchema = z.enum(['open', 'settled', 'waived']);

/** A calendar month in Gulf Standard Time, as `yyyy-MM`. */
export const gstMonthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

/** A payment or a waiver. A payment with a negative amount is money that was returned. */
const chargeEntrySchema = z.object({
  type: z.enum(['payment', 'waiver']),
  amountFils: z.int(),
  /** The part of a payment that a desk receipt accounts for. */
  deskFils: z.int(),
  reason: z.string().nullable(),
  recordedAt: instantSchema,
});

/** A charge as the rules see it. */
const chargeStateSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** The person who is billed: the player, or a guest's sponsor. */
  userId: idSchema,
  playerId: idSchema,
  kind: chargeKindSchema,
  /** 0 only where the charge remains to hold what was paid or waived. */
  amountFils: z.int(),
  entries: z.array(chargeEntrySchema),
  /** Whether `userId` paid for the court, which settles the charge. */
  isBilledToPayee: z.boolean(),
  /** When the player reported a payment that no admin has confirmed or declined yet. */
  claimedAt: instantSchema.nullable(),
});

/** The three amounts add up to the charge's `amountFils`. */
const chargeAmountsSchema = z.object({
  paidFils: z.int(),
  waivedFils: z.int(),
  /** Negative when money is to be returned. */
  outstandingFils: z.int(),
});

const chargeBalanceSchema = chargeAmountsSchema.extend({ status: chargeStatusSchema });

export const chargeSchema = chargeStateSchema.extend(chargeBalanceSchema.shape);

const deskReceiptSchema = z.object({
  sessionId: idSchema,
  playerId: idSchema,
  /** The person who is billed for `playerId`. */
  userId: idSchema,
  amountFils: z.int(),
  /** The part of `amountFils` that no admin has settled yet. */
  pendingFils: z.int(),
});

/** A session's money, as far as the caller may see it. It has no charges before the finish. */
export const sessionChargesSchema = z.object({
  items: z.array(chargeSchema),
  nextCursor: z.null(),
  working: z.array(workingStepSchema),
  uncoveredFils: z.int(),
  /** The member who paid for the court and is owed; null when the club desk is owed. */
  payeeId: idSchema.nullable(),
  receipts: z.array(deskReceiptSchema),
  people: z.array(personSchema),
});

/** What a list of money says about a session. */
const ledgerSessionSchema = z.object({
  id: idSchema,
  start: instantSchema,
  clubName: z.string(),
  /** Null for a friend game. */
  groupName: z.string().nullable(),
  payee: personSchema.nullable(),
});

export const chargeSumsSchema = chargeAmountsSchema.extend({
  amountFils: z.int(),
  /** The part of `outstandingFils` that was reported as paid. */
  claimedFils: z.int(),
  /** Paid at the desk and not yet settled by an admin. */
  pendingDeskFils: z.int(),
  chargeCount: z.int(),
  openCount: z.int(),
});

export const playerSumsSchema = chargeSumsSchema.extend({ user: personSchema });

export const sessionSumsSchema = chargeSumsSchema.extend({ session: ledgerSessionSchema });

/** Names the payments or waivers that one command recorded. */
export const entrySelectionSchema = z.object({
  chargeIds: z.array(idSchema),
  recordedAt: instantSchema,
});

export const ledgerChargeSchema = chargeSchema.extend({
  session: ledgerSessionSchema,
  user: personSchema,
  player: personSchema,
});

export const ledgerTotalsSchema = z.object({
  amountFils: z.int(),
  paidFils: z.int(),
  waivedFils: z.int(),
  pendingDeskFils: z.int(),
  owedFils: z.int(),
  refundFils: z.int(),
});

/** Without `month`, open charges come from every month and others from the current one. */
export const ledgerFilterSchema = z.object({
  status: z.enum([...chargeStatusSchema.options, 'all']).default('open'),
  month: gstMonthSchema.optional(),
});

/** What the caller owes one club desk or one member; negative when it is to be returned. */
export const debtSchema = z.object({
  /** The id of the member or the club. */
  id: idSchema,
  type: z.enum(['member', 'desk']),
  name: z.string(),
  dueFils: z.int(),
});

export type ChargeKind = z.output<typeof chargeKindSchema>;
export type ChargeStatus = z.output<typeof chargeStatusSchema>;
export type GstMonth = z.output<typeof gstMonthSchema>;
export type ChargeEntry = z.output<typeof chargeEntrySchema>;
export type ChargeState = z.output<typeof chargeStateSchema>;
export type ChargeBalance = z.output<typeof chargeBalanceSchema>;
export type Charge = z.output<typeof chargeSchema>;
export type DeskReceipt = z.output<typeof deskReceiptSchema>;
export type SessionCharges = z.output<typeof sessionChargesSchema>;
export type LedgerSession = z.output<typeof ledgerSessionSchema>;
export type ChargeSums = z.output<typeof chargeSumsSchema>;
export type PlayerSums = z.output<typeof playerSumsSchema>;
export type SessionSums = z.output<typeof sessionSumsSchema>;
export type EntrySelection = z.output<typeof entrySelectionSchema>;
export type LedgerCharge = z.output<typeof ledgerChargeSchema>;
export type LedgerTotals = z.output<typeof ledgerTotalsSchema>;
export type LedgerFilter = z.output<typeof ledgerFilterSchema>;
export type Debt = z.output<typeof debtSchema>;
