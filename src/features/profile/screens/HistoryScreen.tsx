import type { ReactNode } from 'react';
import { EmptyState, ListScreen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { PastSessionRow } from '../components/PastSessionRow';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('listMyHistory', {});
  return (
    <ListScreen
      title={t('profile.history.title')}
      parentHref="/profile"
      query={query}
      getKey={({ session }) => session.id}
      renderItem={(pastSession) => <PastSessionRow pastSession={pastSession} />}
      emptyState={
        <EmptyState
          icon="calendar"
          title={t('profile.history.emptyTitle')}
          message={t('profile.history.emptyMessage')}
        />
      }
    />
  );
}
