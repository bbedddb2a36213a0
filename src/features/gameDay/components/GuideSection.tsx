import { isGuideEmpty, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListItem, Section } from '@/components/ui';
import { GuideCard } from '@/features/guides/components/GuideCard';
import { useTranslation } from '@/i18n';
import { useSessionGuide } from '../hooks/useSessionGuide';

export function GuideSection({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const guide = useSessionGuide(session);
  if (!guide || (isGuideEmpty(guide) && session.role !== 'admin')) return null;
  return (
    <Section title={t('guides.title')}>
      {isGuideEmpty(guide) ? (
        <Card>
          <ListItem
            icon="map"
            title={t('guides.write')}
            subtitle={t('guides.emptyForAdmin')}
            onPress={() => router.push(`/groups/${guide.groupId}/guides/${guide.clubId}`)}
          />
        </Card>
      ) : (
        <GuideCard guide={guide} />
      )}
    </Section>
  );
}
