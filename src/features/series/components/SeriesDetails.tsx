import type { SeriesSummary } from '@arba/domain';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { formatDuration, joinDetails, useTranslation } from '@/i18n';
import { formatOpeningRule } from '../seriesText';

export function SeriesDetails({ series }: { series: SeriesSummary }): ReactNode {
  const translator = useTranslation();
  const courts = translator.t('series.courtsAndCost', {
    count: series.courts,
    costFils: series.courtCostFils,
  });
  const details: { icon: IconName; text: string }[] = [
    { icon: 'map-pin', text: series.clubName },
    { icon: 'clock', text: joinDetails(formatDuration(translator, series.durationMin), courts) },
    { icon: 'bell', text: formatOpeningRule(translator, series) },
  ];

  return (
    <Column>
      {details.map(({ icon, text }) => (
        <Row key={icon}>
          <Icon name={icon} color="accent" size={16} />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
