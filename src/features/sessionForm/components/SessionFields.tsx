import { getCapacity, toInstant, type Rules } from '@arba/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField, FormField } from '@/components/inputs';
import { ClubField } from '@/features/clubs/components/ClubField';
import { useTranslation } from '@/i18n';
import type { SessionForm } from '../sessionFormValues';
import { CutoffField } from './CutoffField';
import { CourtCostField, CourtsField, DurationField, FieldRow } from './PlanInputs';

export function SessionFields({ form, rules }: { form: SessionForm; rules: Rules }): ReactNode {
  const { t } = useTranslation();
  const [date, time, courts] = useWatch({
    control: form.control,
    name: ['date', 'time', 'courts'],
  });
  const placeCount = t('sessionForm.placeCount', { count: getCapacity({ courts, rules }) });
  return (
    <>
      <FieldRow>
        <FormField form={form} name="date">
          {(field) => <DateTimeField {...field} mode="date" label={t('sessionForm.date')} />}
        </FormField>
        <FormField form={form} name="time">
          {(field) => <DateTimeField {...field} mode="time" label={t('sessionForm.start')} />}
        </FormField>
      </FieldRow>
      <FormField form={form} name="durationMin">
        {(field) => <DurationField {...field} />}
      </FormField>
      <FormField form={form} name="clubId">
        {(field) => <ClubField {...field} label={t('sessionForm.club')} />}
      </FormField>
      <FieldRow>
        <FormField form={form} name="courts">
          {(field) => <CourtsField {...field} hint={placeCount} />}
        </FormField>
        <FormField form={form} name="courtCostFils">
          {(field) => <CourtCostField {...field} courts={courts} rules={rules} />}
        </FormField>
      </FieldRow>
      <FormField form={form} name="cutoffLeadMin">
        {(field) => <CutoffField {...field} start={toInstant(date, time)} rules={rules} />}
      </FormField>
    </>
  );
}
