import { formatFils, toGstTime, type DeskPlayer } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button, Column, Icon, Pill, Row, Text, Touchable } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { formatPersonName, useTranslation } from '@/i18n';
import { MIN_TARGET_SIZE, RADIUS, SPACING, createStyles } from '@/theme';

interface DeskPlayerProps {
  requestId: string;
  player: DeskPlayer;
  isCheckInOpen: boolean;
}

function ArrivalControl({ requestId, player, isCheckInOpen }: DeskPlayerProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const checkIn = useApiCommand('checkInAtDesk');
  if (player.arrival === 'absent') return <Pill tone="danger" icon="x" label={t('desk.absent')} />;
  if (player.checkInAt) {
    const time = toGstTime(player.checkInAt);
    return <Pill tone="success" icon="log-in" label={t('desk.arrived', { time })} />;
  }
  return (
    <Button
      isCompact
      label={t('desk.checkIn')}
      accessibilityLabel={t('desk.checkInPlayer', { name: formatPersonName(translator, player) })}
      disabled={!isCheckInOpen || checkIn.isPending}
      onPress={() => checkIn.sendWithToast({ params: { id: requestId, playerId: player.id } })}
    />
  );
}

function PaidCheckbox({ requestId, player }: DeskPlayerProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const recordReceipt = useApiCommand('recordDeskReceipt');
  const removeReceipt = useApiCommand('removeDeskReceipt');
  const params = { id: requestId, playerId: player.id };
  const isPaid = player.receiptFils !== null;
  const amountFils = player.receiptFils ?? player.dueFils;
  const name = formatPersonName(translator, player);

  if (amountFils <= 0) {
    return (
      <Text variant="caption" color="quiet" align="center" style={styles.amount}>
        {translator.t('desk.nothingDue')}
      </Text>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPaid}
      aria-label={translator.t('desk.playerPaid', { name, amountFils })}
      disabled={recordReceipt.isPending || removeReceipt.isPending}
      onPress={() =>
        isPaid
          ? removeReceipt.sendWithToast({ params })
          : recordReceipt.sendWithToast({ params, body: { amountFils } })
      }
      style={[styles.amount, styles.checkbox, isPaid && styles.paidCheckbox]}
    >
      <Icon name={isPaid ? 'check-square' : 'square'} color={isPaid ? 'success' : 'quiet'} />
      <Column gap="none" align="flex-end">
        <Text variant="micro" color={isPaid ? 'success' : 'quiet'}>
          {translator.t(isPaid ? 'desk.paid' : 'desk.unpaid')}
        </Text>
        <Text variant="label" color={isPaid ? 'success' : 'text'}>
          {formatFils(amountFils)}
        </Text>
      </Column>
    </Touchable>
  );
}

export function DeskPlayerRow(props: DeskPlayerProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const { dueFils, receiptFils } = props.player;
  const hasDifference = receiptFils !== null && dueFils !== 0;
  return (
    <Row wrap style={[styles.row, receiptFils !== null && styles.paidRow]}>
      <Column gap="none" style={styles.name}>
        <Text variant="strong">{formatPersonName(translator, props.player)}</Text>
        {hasDifference && (
          <Text variant="caption" color="warning">
            {translator.t(dueFils > 0 ? 'desk.stillDue' : 'desk.toReturn', {
              amountFils: Math.abs(dueFils),
            })}
          </Text>
        )}
      </Column>
      <Row justify="space-between" style={styles.controls}>
        <ArrivalControl {...props} />
        <PaidCheckbox {...props} />
      </Row>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    minHeight: MIN_TARGET_SIZE + SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    borderStartWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  paidRow: { borderColor: palette.tones.success.text, backgroundColor: palette.tones.success.fill },
  // The name takes all spare width; where the row wraps, the controls fill the second line.
  name: { flexGrow: 1_000, flexShrink: 1, flexBasis: 90 },
  controls: { flexGrow: 1 },
  amount: { minWidth: 128 },
  checkbox: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  paidCheckbox: { borderColor: palette.tones.success.text },
}));
