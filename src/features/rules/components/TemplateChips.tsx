import {
  RULES_TEMPLATES,
  RULES_TEMPLATE_NAMES,
  areRulesEqual,
  toRulesFormValues,
  type Rules,
  type RulesTemplateName,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { ChipField } from '@/components/inputs';
import { useTranslation } from '@/i18n';
import type { RulesForm } from '../hooks/useRulesForm';

interface TemplateChipsProps {
  form: RulesForm;
  /** Undefined while the form is invalid. */
  typedRules: Rules | undefined;
}

/** Fills the form from a template, and marks the template that the form still matches. */
export function TemplateChips({ form, typedRules }: TemplateChipsProps): ReactNode {
  const { t } = useTranslation();

  function fillForm(name: RulesTemplateName | undefined): void {
    if (name) form.reset(toRulesFormValues(RULES_TEMPLATES[name]), { keepDefaultValues: true });
  }

  return (
    <ChipField
      label={t('rules.editor.template')}
      options={RULES_TEMPLATE_NAMES.map((value) => ({
        value,
        label: t(`rules.templates.${value}`),
      }))}
      value={RULES_TEMPLATE_NAMES.find(
        (name) => typedRules && areRulesEqual(typedRules, RULES_TEMPLATES[name]),
      )}
      onChange={fillForm}
    />
  );
}
