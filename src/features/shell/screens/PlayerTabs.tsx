import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, type TabItem } from '@/components/navigation/TabBar';
import { BottomBarContext } from '@/components/ui';
import { useUnreadNotices } from '@/features/inbox/hooks/useUnreadNotices';
import { useTranslation } from '@/i18n';

export function PlayerTabs(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotices().data?.length;
  const items: TabItem[] = [
    { routeName: 'index', label: t('common.tabs.home'), icon: 'home' },
    { routeName: 'groups', label: t('common.tabs.groups'), icon: 'users' },
    { routeName: 'inbox', label: t('common.tabs.inbox'), icon: 'bell', badgeCount: unreadCount },
    { routeName: 'profile', label: t('common.tabs.profile'), icon: 'user' },
  ];
  return (
    <BottomBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} items={items} />}
      />
    </BottomBarContext>
  );
}
