import { RELIABILITY_MIN_SESSIONS, type Reliability } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { ReliabilityRing } from './ReliabilityRing';

interface ReliabilityCardProps {
  reliability: Reliability;
  onPress?: () => void;
}

export function ReliabilityCard({ reliability, onPress }: ReliabilityCardProps): ReactNode {
  const { t } = useTranslation();
  const { percent, attendedCount, sessionCount } = reliability;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <ReliabilityRing percent={percent} />
        <Column grow gap="none">
          <Text variant="strong">{t('profile.reliability.title')}</Text>
          <Text variant="caption" color="quiet">
            {percent === null
              ? t('profile.reliability.pending', { count: RELIABILITY_MIN_SESSIONS - sessionCount })
              : t('profile.reliability.summary', { attendedCount, count: sessionCount })}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-right" color="quiet" />}
      </Row>
    </Card>
  );
}
