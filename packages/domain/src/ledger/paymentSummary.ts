import { getDueFils } from './chargeBalance';
import type { ChargeSums } from './schemas';

export type PaymentStatus =
  'owed' | 'claimed' | 'refund' | 'paidAtDesk' | 'balanced' | 'settled' | 'waived' | 'free';

export interface PaymentSummary {
  /** `balanced` means that open charges cancel each other out and wait for an admin to close them. */
  status: PaymentStatus;
  /** The amount that `status` is about; never negative. */
  amountFils: number;
}

/** Reduces the sums of some charges to the one status and amount that a money row shows. */
export function summarizePayment(sums: ChargeSums): PaymentSummary {
  const dueFils = getDueFils(sums);
  if (dueFils < 0) return { status: 'refund', amountFils: -dueFils };
  if (dueFils > 0) {
    return { status: sums.claimedFils >= dueFils ? 'claimed' : 'owed', amountFils: dueFils };
  }
  if (sums.pendingDeskFils > 0) return { status: 'paidAtDesk', amountFils: sums.pendingDeskFils };
  if (sums.openCount > 0) return { status: 'balanced', amountFils: 0 };
  if (sums.paidFils > 0) return { status: 'settled', amountFils: sums.paidFils };
  return { status: sums.waivedFils > 0 ? 'waived' : 'free', amountFils: sums.waivedFils };
}
