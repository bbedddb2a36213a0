import { sumBy, type Debt } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Icon, Row } from '@/components/ui';
import { AmountHeadline } from '@/features/ledger/components/AmountHeadline';
import { AmountLine } from '@/features/ledger/components/AmountLine';
import { formatPayee } from '@/features/ledger/ledgerText';
import { useTranslation } from '@/i18n';

interface DebtsCardProps {
  debts: Debt[];
  onPress?: () => void;
}

/** What the signed-in player owes in all, and to whom. */
export function DebtsCard({ debts, onPress }: DebtsCardProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const owedFils = sumBy(debts, (debt) => Math.max(0, debt.dueFils));
  return (
    <Card gap="xs" onPress={onPress}>
      <Row justify="space-between">
        <AmountHeadline
          label={t(owedFils > 0 ? 'split.own.owed.label' : 'profile.balance.nothingOwed')}
          labelColor={owedFils > 0 ? 'warning' : 'success'}
          amountFils={owedFils}
        />
        {onPress && <Icon name="chevron-right" color="quiet" />}
      </Row>
      {debts.map(({ id, type, name, dueFils }) => {
        const payee = formatPayee(
          translator,
          type === 'member' ? { displayName: name } : null,
          name,
        );
        const label = t(dueFils > 0 ? 'profile.balance.to' : 'profile.balance.backFrom', { payee });
        return <AmountLine key={id} label={label} amountFils={Math.abs(dueFils)} />;
      })}
    </Card>
  );
}
