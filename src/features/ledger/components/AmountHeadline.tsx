import { formatFils } from '@arba/domain';
import type { ReactNode } from 'react';
import { Column, Text, type TextColor } from '@/components/ui';

interface AmountHeadlineProps {
  label: string;
  labelColor?: TextColor;
  amountFils: number;
  caption?: string;
}

/** The one amount that a screen or a card is about. */
export function AmountHeadline({
  label,
  labelColor = 'quiet',
  amountFils,
  caption,
}: AmountHeadlineProps): ReactNode {
  return (
    <Column gap="none">
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
      <Text variant="display">{formatFils(amountFils)}</Text>
      {caption ? <Text color="quiet">{caption}</Text> : null}
    </Column>
  );
}
