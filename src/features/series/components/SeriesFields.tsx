import {
  MAX_OPENS_DAYS_BEFORE,
  findFirstSeriesDate,
  getMinutesBetween,
  getSignupOpening,
  isBefore,
  toInstant,
  type Rules,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateTimeField,
  FieldRow,
  FormField,
  StepperField,
  WeekdaysField,
} from '@/components/inputs';
import { Banner } from '@/components/ui';
import { CourtPlanFields } from '@/features/sessionForm/components/CourtPlanFields';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import type { SeriesApiForm } from '../seriesFormValues';
import { formatOpeningDay } from '../seriesText';

interface SeriesFieldsProps {
  form: SeriesApiForm;
  rules: Rules;
}

/** Computes the form's times for the first session, so that a mistake shows before it is saved. */
function FirstSessionPreview({ form, rules }: SeriesFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { fromDate, ...times } = useWatch({ control: form.control, compute: (values) => values });
  const date = findFirstSeriesDate(times, fromDate, now);
  if (!date) return null;

  const startAt = toInstant(date, times.time);
  const opensAt = getSignupOpening(times, date);
  const opensAfterCutoff = getMinutesBetween(opensAt, startAt) <= rules.cutoffHours * 60;
  return (
    <>
      <Banner
        tone="accent"
        icon="repeat"
        title={t('series.form.first', { startAt })}
        message={t(isBefore(now, opensAt) ? 'series.form.opensLater' : 'series.form.opensNow', {
          opensAt,
        })}
      />
      {opensAfterCutoff && <Banner tone="warning" message={t('series.form.opensAfterCutoff')} />}
    </>
  );
}

export function SeriesFields({ form, rules }: SeriesFieldsProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;

  return (
    <>
      <FormField form={form} name="weekdays">
        {(field) => <WeekdaysField {...field} label={t('series.form.days')} />}
      </FormField>
      <FieldRow>
        <FormField form={form} name="time">
          {(field) => <DateTimeField {...field} mode="time" label={t('sessionForm.start')} />}
        </FormField>
        <FormField form={form} name="fromDate">
          {(field) => <DateTimeField {...field} mode="date" label={t('series.form.from')} />}
        </FormField>
      </FieldRow>
      <CourtPlanFields form={form} rules={rules} clubHint={t('series.form.clubHint')} />
      <FormField form={form} name="opensDaysBefore">
        {(field) => (
          <StepperField
            {...field}
            label={t('series.form.opensDay')}
            min={0}
            max={MAX_OPENS_DAYS_BEFORE}
            formatValue={(daysBefore) => formatOpeningDay(translator, daysBefore)}
          />
        )}
      </FormField>
      <FormField form={form} name="opensTime">
        {(field) => <DateTimeField {...field} mode="time" label={t('series.form.opensTime')} />}
      </FormField>
      <FirstSessionPreview form={form} rules={rules} />
    </>
  );
}
