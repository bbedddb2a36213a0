import { RULES_TEMPLATES, RULES_TEMPLATE_NAMES, type RulesTemplateName } from '@arba/domain';
import type { ReactNode } from 'react';
import { RadioField, type InputProps } from '@/components/inputs';
import { useTranslation } from '@/i18n';

export function RulesTemplateField(props: InputProps<RulesTemplateName>): ReactNode {
  const { t } = useTranslation();
  const options = RULES_TEMPLATE_NAMES.map((name) => {
    const { cutoffHours, noShowFeeFils, lateTiers } = RULES_TEMPLATES[name];
    const [firstTier] = lateTiers;
    const params = { cutoffHours, noShowFeeFils, ...firstTier };
    return {
      value: name,
      label: t(`rules.templates.${name}`),
      description: t(firstTier ? 'rules.templateLine' : 'rules.templateLineNoLateFee', params),
    };
  });
  return <RadioField {...props} options={options} />;
}
