import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function EmptySchedule({ hasGroups }: { hasGroups: boolean }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon={hasGroups ? 'calendar' : 'users'}
      title={t(hasGroups ? 'home.noSessionsTitle' : 'home.noGroupsTitle')}
      message={t(hasGroups ? 'home.noSessionsMessage' : 'home.noGroupsMessage')}
    >
      {!hasGroups && (
        <>
          <Button label={t('groups.create')} onPress={() => router.push('/groups/new')} />
          <Button
            variant="outlined"
            label={t('groups.pasteInvite')}
            onPress={() => router.push('/join')}
          />
        </>
      )}
      <Button
        variant={hasGroups ? 'outlined' : 'plain'}
        label={t('home.startFriendGame')}
        onPress={() => router.push('/sessions/new')}
      />
    </EmptyState>
  );
}
