import {
  formatGst,
  getMonthStart,
  type Charge,
  type GstMonth,
  type LedgerFilter,
  type PaymentStatus,
  type Person,
} from '@arba/domain';
import { formatPersonName, type Translator } from '@/i18n';
import type { Tone } from '@/theme';

export const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  owed: 'warning',
  claimed: 'info',
  refund: 'info',
  paidAtDesk: 'success',
  balanced: 'neutral',
  settled: 'success',
  waived: 'neutral',
  free: 'neutral',
};

/** The member who is owed or, without one, the desk of `clubName`. */
export function formatPayee(
  translator: Translator,
  payee: Pick<Person, 'displayName'> | null | undefined,
  clubName: string,
): string {
  return payee ? formatPersonName(translator, payee) : translator.t('ledger.desk', { clubName });
}

/** The kind of a charge and, where it is billed to a sponsor, the guest among `people`. */
export function formatChargeTitle(
  translator: Translator,
  charge: Charge,
  people: Person[],
): string {
  const kind = translator.t(`ledger.kinds.${charge.kind}`);
  const guest = people.find(({ id }) => id === charge.playerId && id !== charge.userId);
  if (!guest) return kind;
  return translator.t('ledger.guestCharge', { kind, name: formatPersonName(translator, guest) });
}

/** One line for each payment, return and waiver. */
export function describeChargeEntries({ t }: Translator, charge: Charge): string[] {
  const lines = charge.entries.map(({ type, amountFils, deskFils, reason, recordedAt }) => {
    const paymentKey = deskFils > 0 ? 'deskPayment' : type;
    const key = amountFils < 0 ? 'refund' : paymentKey;
    const entry = t(`ledger.entries.${key}`, { amountFils: Math.abs(amountFils), recordedAt });
    return reason ? t('ledger.entryWithReason', { entry, reason }) : entry;
  });
  return charge.isBilledToPayee ? [...lines, t('ledger.settledAsPayee')] : lines;
}

export function formatLedgerMonth({ t, locale }: Translator, month: GstMonth | undefined): string {
  return month
    ? formatGst(getMonthStart(month), 'LLLL yyyy', locale)
    : t('ledger.filter.allMonths');
}

export function formatLedgerFilter(
  translator: Translator,
  { status, month }: LedgerFilter,
): string {
  return translator.t('ledger.filter.summary', {
    status: translator.t(`ledger.filter.statuses.${status}`),
    month: formatLedgerMonth(translator, month),
  });
}
