import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ListScreen } from '@/components/ui';
import { SessionCard } from '@/features/sessions/components/SessionCard';
import { useAccount } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { EmptySchedule } from '../components/EmptySchedule';
import { NewSessionButton } from '../components/NewSessionButton';

function PlayerHome(): ReactNode {
  const { t } = useTranslation();
  const sessions = usePagedQuery('listSessions', {});
  const groups = usePagedQuery('listGroups', {}).data ?? [];
  const groupId = groups.find((group) => group.role === 'admin')?.id;
  const hasSessions = Boolean(sessions.data?.length);
  return (
    <ListScreen
      title={t('common.tabs.home')}
      actions={(groupId !== undefined || hasSessions) && <NewSessionButton groupId={groupId} />}
      query={sessions}
      skeleton="courts"
      getKey={(session) => session.id}
      renderItem={(session) => <SessionCard session={session} />}
      emptyState={<EmptySchedule hasGroups={groups.length > 0} />}
    />
  );
}

export function HomeScreen(): ReactNode {
  return useAccount().role === 'club' ? <Redirect href="/club" /> : <PlayerHome />;
}
