import {
  MAX_OPENS_DAYS_BEFORE,
  WEEKDAYS,
  findFirstSeriesDate,
  getCapacity,
  getMinutesBetween,
  getSignupOpening,
  isBefore,
  toInstant,
  type Rules,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField, FormField, StepperField } from '@/components/inputs';
import { Banner } from '@/components/ui';
import { formatWeekday } from '@/features/clubs/clubText';
import { ClubField } from '@/features/clubs/components/ClubField';
import { MultiChipField } from '@/features/clubs/components/MultiChipField';
import {
  CourtCostField,
  CourtsField,
  DurationField,
  FieldRow,
} from '@/features/sessionForm/components/PlanInputs';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import type { SeriesApiForm } from '../seriesFormValues';
import { formatOpeningDay } from '../seriesText';

interface SeriesFieldsProps {
  form: SeriesApiForm;
  rules: Rules;
}

/** Works the form's times out for the first session, so that a mistake shows before it is saved. */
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
  const courts = useWatch({ control: form.control, name: 'courts' });
  const placeCount = t('sessionForm.placeCount', { count: getCapacity({ courts, rules }) });
  const weekdayOptions = WEEKDAYS.map((value) => ({
    value,
    label: formatWeekday(translator, value),
  }));

  return (
    <>
      <FormField form={form} name="weekdays">
        {(field) => (
          <MultiChipField<number>
            {...field}
            label={t('series.form.days')}
            options={weekdayOptions}
          />
        )}
      </FormField>
      <FieldRow>
        <FormField form={form} name="time">
          {(field) => <DateTimeField {...field} mode="time" label={t('sessionForm.start')} />}
        </FormField>
        <FormField form={form} name="fromDate">
          {(field) => <DateTimeField {...field} mode="date" label={t('series.form.from')} />}
        </FormField>
      </FieldRow>
      <FormField form={form} name="durationMin">
        {(field) => <DurationField {...field} />}
      </FormField>
      <FormField form={form} name="clubId">
        {(field) => (
          <ClubField {...field} label={t('sessionForm.club')} hint={t('series.form.clubHint')} />
        )}
      </FormField>
      <FieldRow>
        <FormField form={form} name="courts">
          {(field) => <CourtsField {...field} hint={placeCount} />}
        </FormField>
        <FormField form={form} name="courtCostFils">
          {(field) => <CourtCostField {...field} courts={courts} rules={rules} />}
        </FormField>
      </FieldRow>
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
