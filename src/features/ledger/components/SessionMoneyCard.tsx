import { isFinished, sumBilledTo, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { OwnChargesCard } from './OwnChargesCard';

/** The signed-in player's own money in a session: their charges or, without a split, their receipt. */
export function SessionMoneyCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const { data: charges } = useApiQuery('getSessionCharges', { params: { id: session.id } });
  if (!charges) return null;
  if (isFinished(session)) return <OwnChargesCard session={session} charges={charges} />;

  const amountFils = sumBilledTo(userId, charges.items, charges.receipts).pendingDeskFils;
  if (amountFils === 0) return null;
  const isCancelled = session.state === 'cancelled';
  return (
    <Banner
      tone={isCancelled ? 'info' : 'success'}
      title={t('ledger.statuses.paidAtDesk')}
      message={t(isCancelled ? 'split.cancelledReceipt' : 'split.earlyReceipt', { amountFils })}
    />
  );
}
