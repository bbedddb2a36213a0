import { formatFils, type DeskDay } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Row, Text, type TextColor } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface AmountRowProps {
  label: string;
  amountFils: number;
  color?: TextColor;
}

function AmountRow({ label, amountFils, color }: AmountRowProps): ReactNode {
  return (
    <Row accessible>
      <Text grow color="quiet">
        {label}
      </Text>
      <Text variant="strong" color={color}>
        {formatFils(amountFils)}
      </Text>
    </Row>
  );
}

export function DeskTotals({ day: { collectedFils, dueFils } }: { day: DeskDay }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      <AmountRow label={t('desk.collected')} amountFils={collectedFils} color="success" />
      <AmountRow
        label={t(dueFils < 0 ? 'desk.totalToReturn' : 'desk.toCollect')}
        amountFils={Math.abs(dueFils)}
      />
      <AmountRow label={t('desk.total')} amountFils={collectedFils + dueFils} />
    </Card>
  );
}
