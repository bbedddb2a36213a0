import {
  rulesFormSchema,
  toRulesFormValues,
  type Group,
  type Rules,
  type RulesFormValues,
} from '@arba/domain';
import { Keyboard } from 'react-native';
import type { ApiResult } from '@/core/api';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';

export type RulesForm = ApiForm<RulesFormValues, Rules>;

/** Submitting saves the group's rules, then offers to apply them to its open sessions. */
export function useRulesForm(group: Group, onSaved: () => void): RulesForm {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const updateRules = useApiCommand('updateGroupRules');
  const applyRules = useApiCommand('applyGroupRules');
  const params = { id: group.id };

  async function saveRules(
    body: Rules,
  ): Promise<ApiResult<'updateGroupRules' | 'applyGroupRules'>> {
    Keyboard.dismiss();
    const result = await updateRules.send({ params, body });
    if (!result.ok || result.value.outdatedSessionCount === 0) return result;
    const shouldApply = await confirm({
      title: t('rules.apply.title', { count: result.value.outdatedSessionCount }),
      message: t('rules.apply.message'),
      confirmLabel: t('rules.apply.confirm'),
      cancelLabel: t('rules.apply.cancel'),
    });
    return shouldApply ? applyRules.send({ params }) : result;
  }

  return useApiForm({
    schema: rulesFormSchema,
    defaultValues: toRulesFormValues(group.rules),
    send: saveRules,
    onSuccess: onSaved,
  });
}
