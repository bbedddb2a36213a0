import type { LedgerFilter, LedgerTotals } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { AmountHeadline } from './AmountHeadline';
import { AmountLine } from './AmountLine';

type TotalName = keyof LedgerTotals;

const HEADLINE_TOTALS: Record<LedgerFilter['status'], TotalName> = {
  open: 'owedFils',
  settled: 'paidFils',
  waived: 'waivedFils',
  all: 'amountFils',
};
const DETAIL_TOTALS: TotalName[] = [
  'paidFils',
  'waivedFils',
  'pendingDeskFils',
  'owedFils',
  'refundFils',
];

interface LedgerTotalsCardProps {
  totals: LedgerTotals;
  status: LedgerFilter['status'];
}

export function LedgerTotalsCard({ totals, status }: LedgerTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const headline = HEADLINE_TOTALS[status];
  return (
    <Card gap="xs">
      <AmountHeadline label={t(`ledger.totals.${headline}`)} amountFils={totals[headline]} />
      {DETAIL_TOTALS.filter((name) => name !== headline && totals[name] > 0).map((name) => (
        <AmountLine key={name} label={t(`ledger.totals.${name}`)} amountFils={totals[name]} />
      ))}
    </Card>
  );
}
