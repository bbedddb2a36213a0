import { summarizePayment, type ChargeSums, type GstMonth, type Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner, Button, Column } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { formatPersonName, useTranslation } from '@/i18n';
import { useUndoEntries } from '../hooks/useUndoEntries';

export interface BalanceActionsProps {
  ledgerId: string;
  /** The session or month that `sums` covers; without either, the whole ledger. */
  scope: { sessionId?: string; month?: GstMonth };
  user: Person;
  sums: ChargeSums;
  onClose: () => void;
}

/** What an admin can do to all of one player's open charges. */
export function BalanceActions({
  ledgerId,
  scope,
  user,
  sums,
  onClose,
}: BalanceActionsProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const account = useAccount();
  const settleBalance = useApiCommand('settleBalance');
  const declineClaim = useApiCommand('declinePaymentClaim');
  const sendReminder = useApiCommand('sendPaymentReminder', { refreshesInBackground: true });
  const { offerUndo } = useUndoEntries(ledgerId);

  const { outstandingFils, claimedFils, pendingDeskFils, openCount } = sums;
  const balanceFils = openCount > 0 ? outstandingFils : -pendingDeskFils;
  const name = formatPersonName(translator, user);
  const input = { params: { id: ledgerId, userId: user.id }, body: scope };
  const hasClaim = claimedFils > 0;
  const isFullyClaimed = hasClaim && claimedFils === outstandingFils;
  const canRemind =
    user.kind === 'account' && user.id !== account.id && summarizePayment(sums).status === 'owed';

  async function settleCharges(options: {
    expectedFils: number;
    isClaimedOnly?: boolean;
  }): Promise<void> {
    const result = await settleBalance.sendWithToast({ ...input, body: { ...scope, ...options } });
    if (!result.ok) return;
    onClose();
    const amountFils = Math.abs(options.expectedFils);
    offerUndo(t('ledger.balanceSettled', { name, amountFils }), result.value);
  }

  return (
    <Column>
      {pendingDeskFils > 0 && (
        <Banner tone="success" message={t('ledger.deskTicked', { amountFils: pendingDeskFils })} />
      )}
      {hasClaim && (
        <Banner tone="info" message={t('ledger.claimedBy', { name, amountFils: claimedFils })}>
          <Button
            label={t('ledger.confirmPayment')}
            isBusy={settleBalance.isPending}
            onPress={() => settleCharges({ expectedFils: claimedFils, isClaimedOnly: true })}
          />
          <Button
            variant="danger"
            label={t('ledger.declineClaim')}
            isBusy={declineClaim.isPending}
            onPress={() => declineClaim.sendWithToast(input, t('ledger.claimDeclined', { name }))}
          />
        </Banner>
      )}
      {!isFullyClaimed && (
        <Button
          variant={hasClaim ? 'outlined' : 'solid'}
          label={t(balanceFils < 0 ? 'ledger.markReturned' : 'ledger.settleAll', {
            amountFils: Math.abs(balanceFils),
          })}
          isBusy={settleBalance.isPending}
          onPress={() => settleCharges({ expectedFils: balanceFils })}
        />
      )}
      {canRemind && (
        <Button
          variant="outlined"
          icon="bell"
          label={t('ledger.remind')}
          isBusy={sendReminder.isPending}
          onPress={() => sendReminder.sendWithToast(input, t('ledger.reminded', { name }))}
        />
      )}
    </Column>
  );
}
