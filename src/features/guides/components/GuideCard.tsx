import { findLink, formatMapPoint, parseMapPoint, type ClubGuide } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { useTranslation, type Translator } from '@/i18n';
import { CourtMap } from './CourtMap';

interface GuideEntryProps {
  icon: IconName;
  label: string;
  text: string;
}

function GuideEntry({ icon, label, text }: GuideEntryProps): ReactNode {
  if (text === '') return null;
  return (
    <Row align="flex-start">
      <Icon name={icon} color="accent" size={18} />
      <Column grow gap="none">
        <Text variant="label" color="quiet">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );
}

/** A map point is described in words, after any text that came with its link. */
function formatEntrance({ t }: Translator, entrancePin: string): string {
  const point = parseMapPoint(entrancePin);
  if (!point.ok) return entrancePin;
  const caption = entrancePin.replace(findLink(entrancePin) ?? entrancePin, '').trim();
  return `${caption}\n${t('travel.mapPointFound', { point: formatMapPoint(point.value) })}`.trim();
}

export function GuideCard({ guide }: { guide: ClubGuide }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { entrancePin, notes, courtMapUrl } = guide;
  return (
    <Card gap="md">
      <GuideEntry
        icon="map-pin"
        label={t('guides.entrance')}
        text={formatEntrance(translator, entrancePin)}
      />
      <GuideEntry icon="file-text" label={t('guides.notes')} text={notes} />
      {courtMapUrl !== null && <CourtMap key={courtMapUrl} path={courtMapUrl} />}
    </Card>
  );
}
