import {
  findSignup,
  sumBilledTo,
  summarizePayment,
  type Session,
  type SessionCharges,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import {
  PAYMENT_TONES,
  describeChargeEntries,
  formatChargeTitle,
  formatPayee,
} from '../ledgerText';
import { AmountHeadline } from './AmountHeadline';
import { AmountLine } from './AmountLine';

export interface SessionChargesProps {
  session: Session;
  charges: SessionCharges;
}

/** What the signed-in player owes for a finished session, and to whom. Empty if they have no part. */
export function OwnChargesCard({ session, charges }: SessionChargesProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { id: userId } = useAccount();
  const { items, receipts, people, payeeId } = charges;
  const sums = sumBilledTo(userId, items, receipts);
  const { status, amountFils } = summarizePayment(sums);
  const isPayee = payeeId === userId;
  if (status === 'free' && !isPayee && !findSignup(session, userId)) return null;

  const payee = formatPayee(
    translator,
    people.find(({ id }) => id === payeeId),
    session.club.name,
  );
  return (
    <Card>
      {isPayee ? (
        <AmountHeadline
          label={t('split.payeeHeadline')}
          labelColor="success"
          amountFils={session.courtCostFils}
          caption={t('split.payeeCaption')}
        />
      ) : (
        <AmountHeadline
          label={t(`split.own.${status}.label`)}
          labelColor={PAYMENT_TONES[status]}
          amountFils={amountFils}
          caption={t(`split.own.${status}.caption`, { payee })}
        />
      )}
      {items
        .filter((charge) => charge.userId === userId)
        .map((charge) => (
          <AmountLine
            key={charge.id}
            label={formatChargeTitle(translator, charge, people)}
            amountFils={charge.amountFils}
            notes={describeChargeEntries(translator, charge)}
          />
        ))}
      {sums.pendingDeskFils > 0 && status !== 'paidAtDesk' && (
        <AmountLine label={t('ledger.statuses.paidAtDesk')} amountFils={sums.pendingDeskFils} />
      )}
    </Card>
  );
}
