import { toInstant, type Rules } from '@arba/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField, FieldRow, FormField } from '@/components/inputs';
import { useTranslation } from '@/i18n';
import type { SessionForm } from '../sessionFormValues';
import { CourtPlanFields } from './CourtPlanFields';
import { CutoffField } from './CutoffField';

export function SessionFields({ form, rules }: { form: SessionForm; rules: Rules }): ReactNode {
  const { t } = useTranslation();
  const [date, time] = useWatch({ control: form.control, name: ['date', 'time'] });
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
      <CourtPlanFields form={form} rules={rules} />
      <FormField form={form} name="cutoffLeadMin">
        {(field) => <CutoffField {...field} start={toInstant(date, time)} rules={rules} />}
      </FormField>
    </>
  );
}
