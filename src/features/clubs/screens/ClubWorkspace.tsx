import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { TabBar, TabRail, type TabItem } from '@/components/navigation/TabBar';
import { BottomBarContext, QueryView, Screen, Skeleton } from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { WorkplaceContext, useWorkplace } from '../hooks/useWorkplace';
import { useWorkspaceLayout } from '../hooks/useWorkspaceLayout';

function WorkspaceTabs(): ReactNode {
  const { t } = useTranslation();
  const { hasRail } = useWorkspaceLayout();
  const counts = useApiQuery('countClubRequests', { params: { id: useWorkplace().id } }).data;
  const badgeCount = counts && counts.pendingCount + counts.unreadCount;
  // On a phone these two open from the Club tab.
  const railItems: TabItem[] = [
    { routeName: 'blocks', label: t('blocks.title'), icon: 'slash' },
    { routeName: 'rates', label: t('rates.title'), icon: 'tag' },
  ];
  const items: TabItem[] = [
    { routeName: 'index', label: t('clubs.courts'), icon: 'grid' },
    { routeName: 'requests', label: t('requestInbox.title'), icon: 'inbox', badgeCount },
    { routeName: 'desk', label: t('desk.title'), icon: 'check-square' },
    ...(hasRail ? railItems : []),
    { routeName: 'settings', label: t('clubs.title'), icon: 'settings' },
  ];
  const Navigation = hasRail ? TabRail : TabBar;
  return (
    <BottomBarContext value={!hasRail}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
        tabBar={(props) => <Navigation {...props} items={items} />}
      />
    </BottomBarContext>
  );
}

export function ClubWorkspace(): ReactNode {
  const { t } = useTranslation();
  const workplaceId = useStore(useStores().preferences, (state) => state.workplaceId);
  const workplaces = usePagedQuery('listWorkplaces', {});
  const club = workplaces.data?.find(({ id }) => id === workplaceId) ?? workplaces.data?.[0];

  if (!club) {
    return (
      <Screen title={t('clubs.title')}>
        <QueryView query={workplaces}>
          {() => (workplaces.isFetching ? <Skeleton /> : <Redirect href="/club/setup" />)}
        </QueryView>
      </Screen>
    );
  }
  return (
    <WorkplaceContext value={club}>
      <WorkspaceTabs key={club.id} />
    </WorkplaceContext>
  );
}
