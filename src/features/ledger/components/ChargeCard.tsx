import { sumCharges, summarizePayment, type Charge } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, Pill, Row } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useTranslation } from '@/i18n';
import { selectLastEntry, useUndoEntries } from '../hooks/useUndoEntries';
import { PAYMENT_TONES, describeChargeEntries } from '../ledgerText';
import { AmountLine } from './AmountLine';
import { WaiveSheet } from './WaiveSheet';

interface ChargeCardProps {
  ledgerId: string;
  charge: Charge;
  title: string;
  note: string | undefined;
}

/** One charge with what an admin can do to it. */
export function ChargeCard({ ledgerId, charge, title, note }: ChargeCardProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [chargeToWaive, setChargeToWaive] = useState<Charge | null>(null);
  const settleCharge = useApiCommand('settleCharge');
  const { undoEntries, offerUndo, isPending: isUndoing } = useUndoEntries(ledgerId);
  const { status } = summarizePayment(sumCharges([charge]));
  const lastEntry = selectLastEntry(charge);

  async function recordPayment(): Promise<void> {
    const result = await settleCharge.sendWithToast({ params: { id: charge.id } });
    if (result.ok) offerUndo(t('ledger.chargeSettled'), selectLastEntry(result.value));
  }

  function finishWaiver(waivedCharge: Charge): void {
    setChargeToWaive(null);
    offerUndo(t('ledger.chargeWaived'), selectLastEntry(waivedCharge));
  }

  return (
    <Card>
      <AmountLine
        label={title}
        amountFils={charge.amountFils}
        notes={[note, ...describeChargeEntries(translator, charge)]}
      />
      <Row wrap justify="space-between">
        <Pill tone={PAYMENT_TONES[status]} label={t(`ledger.statuses.${status}`)} />
        <Row wrap gap="none" role="group" aria-label={title}>
          {lastEntry && (
            <Button
              isCompact
              variant="plain"
              label={t('common.undo')}
              isBusy={isUndoing}
              onPress={() => undoEntries(lastEntry)}
            />
          )}
          {charge.outstandingFils > 0 && (
            <Button
              isCompact
              variant="plain"
              label={t('ledger.waive')}
              onPress={() => setChargeToWaive(charge)}
            />
          )}
          {charge.status === 'open' && (
            <Button
              isCompact
              variant="outlined"
              label={t('ledger.settle')}
              isBusy={settleCharge.isPending}
              onPress={recordPayment}
            />
          )}
        </Row>
      </Row>
      {chargeToWaive && (
        <WaiveSheet
          charge={chargeToWaive}
          onWaived={finishWaiver}
          onClose={() => setChargeToWaive(null)}
        />
      )}
    </Card>
  );
}
