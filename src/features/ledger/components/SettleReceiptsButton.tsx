import { getLedgerId, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useTranslation } from '@/i18n';
import { useUndoEntries } from '../hooks/useUndoEntries';

interface SettleReceiptsButtonProps {
  session: Session;
  receiptCount: number;
}

export function SettleReceiptsButton({
  session,
  receiptCount,
}: SettleReceiptsButtonProps): ReactNode {
  const { t } = useTranslation();
  const settleReceipts = useApiCommand('settleDeskReceipts');
  const { offerUndo } = useUndoEntries(getLedgerId(session));

  async function settleAllReceipts(): Promise<void> {
    const result = await settleReceipts.sendWithToast({ params: { id: session.id } });
    if (result.ok) offerUndo(t('split.receiptsSettled'), result.value);
  }

  return (
    <Button
      label={t('split.settleReceipts', { count: receiptCount })}
      isBusy={settleReceipts.isPending}
      onPress={settleAllReceipts}
    />
  );
}
