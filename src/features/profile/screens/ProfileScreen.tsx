import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { DebtsCard } from '../components/DebtsCard';
import { ProfileHeader } from '../components/ProfileHeader';
import { RecentSessions } from '../components/RecentSessions';
import { ReliabilityCard } from '../components/ReliabilityCard';
import { SettingsLinks } from '../components/SettingsLinks';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const debts = useApiQuery('listMyDebts', {});
  const { data: reliability } = useApiQuery('getMyReliability', {});
  return (
    <Screen title={t('common.tabs.profile')}>
      <ProfileHeader />
      <QueryView query={debts}>
        {({ items }) => <DebtsCard debts={items} onPress={() => router.push('/profile/balance')} />}
      </QueryView>
      {reliability && (
        <ReliabilityCard
          reliability={reliability}
          onPress={() => router.push('/profile/reliability')}
        />
      )}
      <RecentSessions />
      <SettingsLinks />
    </Screen>
  );
}
