import { formatFils } from '@arba/domain';
import type { ReactNode } from 'react';
import { Column, Row, Text } from '@/components/ui';

interface AmountLineProps {
  label: string;
  amountFils: number;
  notes?: (string | undefined)[];
}

export function AmountLine({ label, amountFils, notes = [] }: AmountLineProps): ReactNode {
  return (
    <Column gap="none">
      <Row align="flex-start">
        <Text grow>{label}</Text>
        <Text variant="strong">{formatFils(amountFils)}</Text>
      </Row>
      {notes.filter(Boolean).map((note, index) => (
        <Text key={index} variant="caption" color="quiet">
          {note}
        </Text>
      ))}
    </Column>
  );
}
