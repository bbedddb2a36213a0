import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { PastSessionRow } from './PastSessionRow';

const RECENT_SESSION_COUNT = 3;

export function RecentSessions(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: pastSessions } = usePagedQuery('listMyHistory', {});
  if (!pastSessions?.length) return null;
  return (
    <Section
      title={t('profile.history.title')}
      accessory={
        <Button
          isCompact
          variant="plain"
          label={t('profile.history.seeAll')}
          onPress={() => router.push('/profile/history')}
        />
      }
    >
      {pastSessions.slice(0, RECENT_SESSION_COUNT).map((pastSession) => (
        <PastSessionRow key={pastSession.session.id} pastSession={pastSession} />
      ))}
    </Section>
  );
}
