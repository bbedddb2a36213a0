import type { ClubGuide } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Icon, Pill, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface GuideSummaryCardProps {
  guide: ClubGuide;
  onPress: () => void;
}

export function GuideSummaryCard({ guide, onPress }: GuideSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const hasEntrance = guide.entrancePin !== '';
  const hasCourtMap = guide.courtMapUrl !== null;
  return (
    <Card onPress={onPress}>
      <Row>
        <Text grow variant="heading">
          {guide.club.name}
        </Text>
        <Icon name="chevron-right" color="quiet" />
      </Row>
      {guide.notes !== '' && (
        <Text color="quiet" numberOfLines={2}>
          {guide.notes}
        </Text>
      )}
      {(hasEntrance || hasCourtMap) && (
        <Row wrap gap="xs">
          {hasEntrance && <Pill icon="map-pin" label={t('guides.entrance')} />}
          {hasCourtMap && <Pill icon="map" label={t('guides.courtMap.title')} />}
        </Row>
      )}
    </Card>
  );
}
