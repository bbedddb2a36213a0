import { summarizePayment, type Person, type PlayerSums, type SessionSums } from '@arba/domain';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui';
import { formatPersonName, useTranslation } from '@/i18n';
import { MoneyRow } from './MoneyRow';
import { SessionMoneyRow } from './SessionMoneyRow';

interface LedgerRowProps {
  sums: PlayerSums | SessionSums;
  onSelectUser: (user: Person) => void;
}

export function LedgerRow({ sums, onSelectUser }: LedgerRowProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { claimedFils, chargeCount } = sums;
  const claimNote = claimedFils > 0 ? t('ledger.claimNote', { claimedFils }) : undefined;
  if ('session' in sums) {
    return <SessionMoneyRow sums={sums} subtitle={claimNote ?? sums.session.clubName} />;
  }
  return (
    <MoneyRow
      leading={<Avatar person={sums.user} />}
      title={formatPersonName(translator, sums.user)}
      subtitle={claimNote ?? t('ledger.chargeCount', { count: chargeCount })}
      summary={summarizePayment(sums)}
      onPress={() => onSelectUser(sums.user)}
    />
  );
}
