import type { ReactNode } from 'react';
import { EmptyState, ListScreen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';
import { useTranslation } from '@/i18n';
import { AuditEntryCard } from '../components/AuditEntryCard';

function AuditScreen({ scope }: { scope: 'groups' | 'sessions' }): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const isGroup = scope === 'groups';
  const query = usePagedQuery(isGroup ? 'listGroupAudit' : 'listSessionAudit', { params: { id } });
  return (
    <ListScreen
      title={t('audit.title')}
      subtitle={t('audit.subtitle')}
      parentHref={`/${scope}/${id}`}
      query={query}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <AuditEntryCard entry={entry} showsSession={isGroup} />}
      emptyState={
        <EmptyState icon="list" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
      }
    />
  );
}

export function GroupAuditScreen(): ReactNode {
  return <AuditScreen scope="groups" />;
}

export function SessionAuditScreen(): ReactNode {
  return <AuditScreen scope="sessions" />;
}
