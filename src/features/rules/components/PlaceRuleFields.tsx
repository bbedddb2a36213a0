import { MAX_PER_COURT, MIN_PER_COURT } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, StepperField, SwitchField } from '@/components/inputs';
import { Card, Section } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { RulesForm } from '../hooks/useRulesForm';

export function PlaceRuleFields({ form }: { form: RulesForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('rules.topics.places')}>
      <Card gap="md">
        <FormField form={form} name="maxPerCourt">
          {(field) => (
            <StepperField
              {...field}
              label={t('rules.editor.maxPerCourt')}
              min={MIN_PER_COURT}
              max={MAX_PER_COURT}
            />
          )}
        </FormField>
        <FormField form={form} name="allowGuests">
          {(field) => (
            <SwitchField
              {...field}
              label={t('rules.editor.allowGuests')}
              hint={t('rules.editor.allowGuestsHint')}
            />
          )}
        </FormField>
      </Card>
    </Section>
  );
}
