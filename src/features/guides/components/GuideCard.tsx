import { findLink, formatMapPoint, parseMapPoint, type ClubGuide } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { CourtMap } from './CourtMap';

interface GuideEntryProps {
  icon: IconName;
  label: string;
  children: ReactNode;
}

function GuideEntry({ icon, label, children }: GuideEntryProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="accent" size={18} />
      <Column grow gap="none">
        <Text variant="label" color="quiet">
          {label}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

/** A map point is described in words, after any text that came with its link. */
function EntranceText({ entrancePin }: Pick<ClubGuide, 'entrancePin'>): ReactNode {
  const { t } = useTranslation();
  const point = parseMapPoint(entrancePin);
  if (!point.ok) return <Text selectable>{entrancePin}</Text>;

  const link = findLink(entrancePin);
  const description = link ? entrancePin.replace(link, '').trim() : '';
  return (
    <>
      {description !== '' && <Text selectable>{description}</Text>}
      <Text selectable>{t('travel.mapPointFound', { point: formatMapPoint(point.value) })}</Text>
    </>
  );
}

export function GuideCard({ guide }: { guide: ClubGuide }): ReactNode {
  const { t } = useTranslation();
  const { entrancePin, notes, courtMapUrl } = guide;
  return (
    <Card gap="md">
      {entrancePin !== '' && (
        <GuideEntry icon="map-pin" label={t('guides.entrance')}>
          <EntranceText entrancePin={entrancePin} />
        </GuideEntry>
      )}
      {notes !== '' && (
        <GuideEntry icon="file-text" label={t('guides.notes')}>
          <Text selectable>{notes}</Text>
        </GuideEntry>
      )}
      {courtMapUrl !== null && <CourtMap key={courtMapUrl} path={courtMapUrl} />}
    </Card>
  );
}
