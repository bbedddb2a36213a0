import { gstDateSchema, isSeriesDay, toGstDate, type Series } from '@arba/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SubmitButton } from '@/components/inputs';
import { Banner, Column, Screen, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { SeriesFields } from '../components/SeriesFields';
import { SeriesLoader } from '../components/SeriesLoader';
import { seriesFormSchema, toSeriesInput } from '../seriesFormValues';

function EditSeriesForm({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const today = toGstDate(useNow());
  const { from } = useLocalSearchParams<{ from?: string }>();
  const updateSeries = useApiCommand('updateSeries');
  const form = useApiForm({
    schema: seriesFormSchema,
    defaultValues: toSeriesInput(series, gstDateSchema.catch(today).parse(from)),
    send: (body) => updateSeries.send({ params: { id: series.id }, body }),
    onSuccess: useGoBack(`/series/${series.id}`),
  });
  useDiscardGuard(form);

  const [weekdays, fromDate] = useWatch({ control: form.control, name: ['weekdays', 'fromDate'] });
  const cancelledCount = series.occurrences.filter(
    ({ date, isSkipped }) => !isSkipped && date >= fromDate && !isSeriesDay({ weekdays }, date),
  ).length;

  return (
    <Screen
      title={t('series.edit')}
      subtitle={series.groupName}
      parentHref={`/series/${series.id}`}
      footer={
        <Column>
          {cancelledCount > 0 && (
            <Banner tone="warning" message={t('series.form.cancels', { count: cancelledCount })} />
          )}
          <SubmitButton form={form} label={t('common.save')} />
        </Column>
      }
    >
      <Text variant="caption" color="quiet">
        {t('series.form.editHint')}
      </Text>
      <SeriesFields form={form} rules={series.rules} />
    </Screen>
  );
}

export function EditSeriesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SeriesLoader isAdminOnly title={t('series.edit')}>
      {(series) => <EditSeriesForm series={series} />}
    </SeriesLoader>
  );
}
