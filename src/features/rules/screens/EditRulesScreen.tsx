import { rulesFormSchema, type Group } from '@arba/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SubmitButton } from '@/components/inputs';
import { Screen } from '@/components/ui';
import { GroupLoader } from '@/features/groups/components/GroupLoader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { DropRuleFields } from '../components/DropRuleFields';
import { LateTierFields } from '../components/LateTierFields';
import { PlaceRuleFields } from '../components/PlaceRuleFields';
import { TemplateChips } from '../components/TemplateChips';
import { WorkedExample } from '../components/WorkedExample';
import { useRulesForm } from '../hooks/useRulesForm';

function RulesEditor({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const parentHref = `/groups/${group.id}/rules`;
  const goBack = useGoBack(parentHref);
  const form = useRulesForm(group, () => {
    toast.showSuccess(t('rules.editor.saved'));
    goBack();
  });
  const typedRules = rulesFormSchema.safeParse(useWatch({ control: form.control })).data;
  useDiscardGuard(form);

  return (
    <Screen
      title={t('rules.editor.title')}
      subtitle={group.name}
      parentHref={parentHref}
      footer={<SubmitButton form={form} label={t('rules.editor.save')} />}
    >
      <TemplateChips form={form} typedRules={typedRules} />
      <PlaceRuleFields form={form} />
      <DropRuleFields form={form} />
      <LateTierFields form={form} />
      <WorkedExample rules={typedRules} />
    </Screen>
  );
}

export function EditRulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupLoader isAdminOnly title={t('rules.editor.title')}>
      {(group) => <RulesEditor group={group} />}
    </GroupLoader>
  );
}
