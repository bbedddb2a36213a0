import { RULES_TEMPLATES, RULES_TEMPLATE_NAMES, nameSchema } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormField, SubmitButton } from '@/components/inputs';
import { Screen, Section } from '@/components/ui';
import { RulesSummary } from '@/features/rules/components/RulesSummary';
import { RulesTemplateField } from '@/features/rules/components/RulesTemplateField';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import { GroupNameField } from '../components/GroupNameField';

const newGroupSchema = z.object({ name: nameSchema, template: z.enum(RULES_TEMPLATE_NAMES) });

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const createGroup = useApiCommand('createGroup', { refreshesInBackground: true });
  const form = useApiForm({
    schema: newGroupSchema,
    defaultValues: { name: '', template: 'standard' },
    send: ({ name, template }) =>
      createGroup.send({ body: { name, rules: RULES_TEMPLATES[template] } }),
    onSuccess: (group) => router.replace(`/groups/${group.id}`),
  });
  useDiscardGuard(form);

  return (
    <Screen
      title={t('groups.newTitle')}
      parentHref="/groups"
      footer={<SubmitButton form={form} label={t('groups.create')} />}
    >
      <FormField form={form} name="name">
        {(field) => <GroupNameField {...field} />}
      </FormField>
      <FormField form={form} name="template">
        {(field) => (
          <>
            <RulesTemplateField
              {...field}
              label={t('rules.title')}
              hint={t('groups.templateHint')}
            />
            <Section title={t('groups.rulesPreview')}>
              <RulesSummary rules={RULES_TEMPLATES[field.value]} />
            </Section>
          </>
        )}
      </FormField>
    </Screen>
  );
}
