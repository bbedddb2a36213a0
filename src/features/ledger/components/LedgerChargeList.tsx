import type { LedgerFilter } from '@arba/domain';
import type { ReactNode } from 'react';
import { QueryView, ShowMoreButton, Text } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { formatPastInstant, useTranslation } from '@/i18n';
import { formatChargeTitle, formatPayee } from '../ledgerText';
import { ChargeCard } from './ChargeCard';

interface LedgerChargeListProps {
  ledgerId: string;
  userId: string;
  filter: LedgerFilter;
}

/** One player's charges across a ledger's sessions. */
export function LedgerChargeList({ ledgerId, userId, filter }: LedgerChargeListProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const now = useNow();
  const query = usePagedQuery('listLedgerCharges', {
    params: { id: ledgerId, userId },
    query: filter,
  });
  return (
    <QueryView query={query}>
      {(charges) => (
        <>
          {charges.length === 0 && <Text color="quiet">{t('ledger.empty.noMatches.title')}</Text>}
          {charges.map((charge) => (
            <ChargeCard
              key={charge.id}
              ledgerId={ledgerId}
              charge={charge}
              title={formatChargeTitle(translator, charge, [charge.player])}
              note={t('ledger.chargeOrigin', {
                start: formatPastInstant(translator, charge.session.start, now),
                payee: formatPayee(translator, charge.session.payee, charge.session.clubName),
              })}
            />
          ))}
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}
