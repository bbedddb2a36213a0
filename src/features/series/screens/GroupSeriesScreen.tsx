import type { Group } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, EmptyState, Icon, ListScreen, Row, Text } from '@/components/ui';
import { GroupLoader } from '@/features/groups/components/GroupLoader';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { SeriesDetails } from '../components/SeriesDetails';
import { formatSeriesTitle } from '../seriesText';

function SeriesList({ group }: { group: Group }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const router = useRouter();

  return (
    <ListScreen
      title={t('series.title')}
      subtitle={group.name}
      parentHref={`/groups/${group.id}`}
      query={usePagedQuery('listSeries', { params: { id: group.id } })}
      getKey={(series) => series.id}
      renderItem={(series) => (
        <Card onPress={() => router.push(`/series/${series.id}`)}>
          <Row>
            <Text grow variant="heading">
              {formatSeriesTitle(translator, series)}
            </Text>
            <Icon name="chevron-right" color="quiet" />
          </Row>
          <SeriesDetails series={series} />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon="repeat"
          title={t('series.emptyTitle')}
          message={t(`series.emptyMessage.${group.role}`)}
        />
      }
      footer={
        group.role === 'admin' && (
          <Button
            icon="plus"
            label={t('series.new')}
            onPress={() => router.push(`/series/new?groupId=${group.id}`)}
          />
        )
      }
    />
  );
}

export function GroupSeriesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupLoader title={t('series.title')}>{(group) => <SeriesList group={group} />}</GroupLoader>
  );
}
