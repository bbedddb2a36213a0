import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';

interface ClaimButtonProps extends Pick<ButtonProps, 'isCompact' | 'grow'> {
  sessionId: string;
  amountFils: number;
}

/** Reports the signed-in player's charges in a session as paid. */
export function ClaimButton({ sessionId, amountFils, ...button }: ClaimButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const claimPayment = useApiCommand('claimPayment');

  async function reportPayment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('ledger.claim.title', { amountFils }),
      message: t('ledger.claim.message'),
      confirmLabel: t('ledger.claim.confirm'),
    });
    if (!isConfirmed) return;
    await claimPayment.sendWithToast({ params: { id: sessionId } }, t('ledger.claim.sent'));
  }

  return (
    <Button
      {...button}
      label={t('ledger.claim.action')}
      isBusy={claimPayment.isPending}
      onPress={reportPayment}
    />
  );
}
