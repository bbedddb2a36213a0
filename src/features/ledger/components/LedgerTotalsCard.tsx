import type { LedgerFilter, LedgerTotals } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { AmountHeadline } from './AmountHeadline';
import { AmountLine } from './AmountLine';

type TotalName = keyof LedgerTotals;

/** The headline total for each status filter, then the ones listed under it unless they are 0. */
const TOTAL_NAMES: Record<LedgerFilter['status'], [TotalName, ...TotalName[]]> = {
  open: ['owedFils', 'pendingDeskFils', 'refundFils'],
  settled: ['paidFils', 'waivedFils'],
  waived: ['waivedFils', 'paidFils'],
  all: ['amountFils', 'paidFils', 'waivedFils', 'pendingDeskFils', 'owedFils', 'refundFils'],
};

interface LedgerTotalsCardProps {
  totals: LedgerTotals;
  status: LedgerFilter['status'];
}

export function LedgerTotalsCard({ totals, status }: LedgerTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const [headline, ...details] = TOTAL_NAMES[status];
  return (
    <Card gap="xs">
      <AmountHeadline label={t(`ledger.totals.${headline}`)} amountFils={totals[headline]} />
      {details
        .filter((name) => totals[name] > 0)
        .map((name) => (
          <AmountLine key={name} label={t(`ledger.totals.${name}`)} amountFils={totals[name]} />
        ))}
    </Card>
  );
}
