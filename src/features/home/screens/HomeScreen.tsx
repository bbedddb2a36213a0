import { Redirect, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { FloatingButton, ListScreen } from '@/components/ui';
import { SessionCard } from '@/features/sessions/components/SessionCard';
import { useAccount } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { EmptySchedule } from '../components/EmptySchedule';

function PlayerHome(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const sessions = usePagedQuery('listSessions', {});
  const groups = usePagedQuery('listGroups', {}).data ?? [];
  const groupId = groups.find((group) => group.role === 'admin')?.id;
  const isEmpty = !sessions.data?.length;
  return (
    <ListScreen
      title={t('common.tabs.home')}
      query={sessions}
      skeleton="courts"
      getKey={(session) => session.id}
      renderItem={(session) => <SessionCard session={session} />}
      emptyState={<EmptySchedule hasGroups={groups.length > 0} />}
      floatingButton={
        (groupId || !isEmpty) && (
          <FloatingButton
            label={t(groupId ? 'home.newSession' : 'home.startFriendGame')}
            isExtended={isEmpty}
            onPress={() =>
              router.push(groupId ? `/sessions/new?groupId=${groupId}` : '/sessions/new')
            }
          />
        )
      }
    />
  );
}

export function HomeScreen(): ReactNode {
  return useAccount().role === 'club' ? <Redirect href="/club" /> : <PlayerHome />;
}
