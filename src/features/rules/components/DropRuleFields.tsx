import type { ReactNode } from 'react';
import { AmountField, FormField, SwitchField, TextField } from '@/components/inputs';
import { Card, Section } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { RulesForm } from '../hooks/useRulesForm';

export function DropRuleFields({ form }: { form: RulesForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('rules.topics.dropping')}>
      <Card gap="md">
        <FormField form={form} name="cutoffHours">
          {(field) => (
            <TextField
              {...field}
              label={t('rules.editor.cutoffHours')}
              hint={t('rules.editor.cutoffHoursHint')}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
        </FormField>
        <FormField form={form} name="noShowFeeFils">
          {(field) => <AmountField {...field} label={t('rules.editor.noShowFee')} />}
        </FormField>
        <FormField form={form} name="offerWaivesFee">
          {(field) => (
            <SwitchField
              {...field}
              label={t('rules.editor.offerWaivesFee')}
              hint={t('rules.editor.offerWaivesFeeHint')}
            />
          )}
        </FormField>
      </Card>
    </Section>
  );
}
