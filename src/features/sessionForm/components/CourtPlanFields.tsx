import { getCapacity, type Rules } from '@arba/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow, FormField } from '@/components/inputs';
import { ClubField } from '@/features/clubs/components/ClubField';
import type { ApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';
import type { SessionFormInput } from '../sessionFormValues';
import { CourtCostField, CourtsField, DurationField } from './PlanInputs';

type CourtPlanInput = Pick<SessionFormInput, 'durationMin' | 'clubId' | 'courts' | 'courtCostFils'>;

interface CourtPlanFieldsProps<Input extends CourtPlanInput, Output> {
  form: ApiForm<Input, Output>;
  rules: Rules;
  clubHint?: string;
}

/** The length, club, courts and cost, which a session and a series share. */
export function CourtPlanFields<Input extends CourtPlanInput, Output>({
  form: wholeForm,
  rules,
  clubHint,
}: CourtPlanFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  // react-hook-form cannot type a field of a generic form, although `Input` guarantees these four.
  const form = wholeForm as unknown as ApiForm<CourtPlanInput>;
  const courts = useWatch({ control: form.control, name: 'courts' });
  const placeCount = t('sessionForm.placeCount', { count: getCapacity({ courts, rules }) });
  return (
    <>
      <FormField form={form} name="durationMin">
        {(field) => <DurationField {...field} />}
      </FormField>
      <FormField form={form} name="clubId">
        {(field) => <ClubField {...field} label={t('sessionForm.club')} hint={clubHint} />}
      </FormField>
      <FieldRow>
        <FormField form={form} name="courts">
          {(field) => <CourtsField {...field} hint={placeCount} />}
        </FormField>
        <FormField form={form} name="courtCostFils">
          {(field) => <CourtCostField {...field} courts={courts} rules={rules} />}
        </FormField>
      </FieldRow>
    </>
  );
}
