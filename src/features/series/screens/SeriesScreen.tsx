import type { Series } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedSection } from '@/components/lists';
import { Banner, Button, Card, Screen, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';
import { OccurrenceItem } from '../components/OccurrenceItem';
import { SeriesDetails } from '../components/SeriesDetails';
import { SeriesLoader } from '../components/SeriesLoader';
import { formatSeriesTitle } from '../seriesText';

function EndSeriesButton({ seriesId }: { seriesId: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const endSeries = useApiCommand('endSeries');

  async function confirmSeriesEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('series.end.title'),
      message: t('series.end.message'),
      confirmLabel: t('series.end.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await endSeries.sendWithToast({ params: { id: seriesId } });
  }

  return (
    <Button
      variant="danger"
      label={t('series.end.action')}
      isBusy={endSeries.isPending}
      onPress={confirmSeriesEnd}
    />
  );
}

function SeriesOverview({ series }: { series: Series }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const router = useRouter();
  const canEdit = series.role === 'admin' && !series.isEnded;

  return (
    <Screen
      title={formatSeriesTitle(translator, series)}
      subtitle={series.groupName}
      parentHref={`/groups/${series.groupId}/series`}
      footer={
        canEdit && (
          <Button
            icon="edit-2"
            label={t('series.edit')}
            onPress={() => router.push(`/series/${series.id}/edit`)}
          />
        )
      }
    >
      {series.isEnded && (
        <Banner tone="neutral" message={translator.describeError({ code: 'series_ended' })} />
      )}
      <Card>
        <SeriesDetails series={series} />
      </Card>
      <PagedSection
        title={t('series.coming')}
        items={series.occurrences}
        renderItem={(occurrence) => (
          <OccurrenceItem key={occurrence.date} series={series} occurrence={occurrence} />
        )}
      />
      {!series.isEnded && (
        <Text variant="caption" color="quiet">
          {t('series.horizon')}
        </Text>
      )}
      {canEdit && <EndSeriesButton seriesId={series.id} />}
    </Screen>
  );
}

export function SeriesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SeriesLoader title={t('series.title')}>
      {(series) => <SeriesOverview series={series} />}
    </SeriesLoader>
  );
}
