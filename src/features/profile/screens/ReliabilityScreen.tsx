import { RELIABILITY_WINDOW } from '@arba/domain';
import type { ReactNode } from 'react';
import { QueryView, Screen, Section, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { PastSessionRow } from '../components/PastSessionRow';
import { ReliabilityCard } from '../components/ReliabilityCard';

export function ReliabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getMyReliability', {});
  return (
    <Screen title={t('profile.reliability.title')} parentHref="/profile">
      <QueryView query={query}>
        {({ sessions, ...reliability }) => (
          <>
            <ReliabilityCard reliability={reliability} />
            <Text variant="caption" color="quiet">
              {t('profile.reliability.explanation', { sessionCount: RELIABILITY_WINDOW })}
            </Text>
            {sessions.length > 0 && (
              <Section title={t('profile.reliability.counted')}>
                {sessions.map((pastSession) => (
                  <PastSessionRow key={pastSession.session.id} pastSession={pastSession} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
