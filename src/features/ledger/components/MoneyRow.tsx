import { formatFils, type PaymentSummary } from '@arba/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';
import { PAYMENT_TONES } from '../ledgerText';

interface MoneyRowProps {
  leading?: ReactNode;
  title: string;
  subtitle: string;
  summary: PaymentSummary;
  onPress: () => void;
}

export function MoneyRow({ leading, title, subtitle, summary, onPress }: MoneyRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { status, amountFils } = summary;
  const isPaid = status === 'settled';
  return (
    <Touchable onPress={onPress} style={[styles.row, isPaid && styles.paid]}>
      {isPaid && <View style={styles.paidBar} />}
      {leading}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="quiet" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <Column gap="none" style={styles.amount}>
        {amountFils > 0 && (
          <Text variant="strong" align="end">
            {formatFils(amountFils)}
          </Text>
        )}
        <Text variant="label" align="end" color={PAYMENT_TONES[status]}>
          {t(`ledger.statuses.${status}`)}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  paid: { backgroundColor: palette.tones.success.fill },
  paidBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: 3,
    backgroundColor: palette.tones.success.text,
  },
  amount: { maxWidth: '45%' },
}));
