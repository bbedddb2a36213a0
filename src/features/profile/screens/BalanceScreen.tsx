import type { ReactNode } from 'react';
import { EmptyState, ListScreen, Text } from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { DebtsCard } from '../components/DebtsCard';
import { OpenSessionCard } from '../components/OpenSessionCard';

export function BalanceScreen(): ReactNode {
  const { t } = useTranslation();
  const debts = useApiQuery('listMyDebts', {}).data?.items ?? [];
  const query = usePagedQuery('listMyOpenSessions', {});
  return (
    <ListScreen
      title={t('profile.balance.title')}
      parentHref="/profile"
      query={query}
      getKey={(sums) => sums.session.id}
      renderItem={(sums) => <OpenSessionCard sums={sums} />}
      listHeader={
        debts.length > 0 && (
          <>
            <DebtsCard debts={debts} />
            {debts.some((debt) => debt.dueFils > 0) && (
              <Text variant="caption" color="quiet">
                {t('profile.balance.howToPay')}
              </Text>
            )}
          </>
        )
      }
      emptyState={
        <EmptyState
          icon="check"
          title={t('profile.balance.nothingOwed')}
          message={t('profile.balance.emptyMessage')}
        />
      }
    />
  );
}
