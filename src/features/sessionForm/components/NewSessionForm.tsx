import {
  RULES_TEMPLATES,
  RULES_TEMPLATE_NAMES,
  type Group,
  type RulesTemplateName,
  type Session,
} from '@arba/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ChipField, SubmitButton } from '@/components/inputs';
import { Screen } from '@/components/ui';
import { RulesTemplateField } from '@/features/rules/components/RulesTemplateField';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { useGroupDefaults } from '../hooks/useGroupDefaults';
import {
  createBlankFormInput,
  createSessionFormSchema,
  toPlan,
  toRepeatFormInput,
} from '../sessionFormValues';
import { SessionFields } from './SessionFields';

function findTemplateName(source: Session | undefined): RulesTemplateName {
  const isSourceTemplate = (name: RulesTemplateName): boolean =>
    RULES_TEMPLATES[name].noShowFeeFils === source?.rules.noShowFeeFils;
  return RULES_TEMPLATE_NAMES.find(isSourceTemplate) ?? 'standard';
}

interface GroupFieldProps {
  value: Group | undefined;
  onChange: (group: Group | undefined) => void;
}

/** Chooses between the groups that the caller runs and a friend game; absent if they run none. */
function GroupField({ value, onChange }: GroupFieldProps): ReactNode {
  const { t } = useTranslation();
  const groups = usePagedQuery('listGroups', {}).data?.filter((group) => group.role === 'admin');
  if (!groups?.length) return null;
  return (
    <ChipField<string | undefined>
      label={t('sessionForm.group')}
      options={[
        ...groups.map((group) => ({ value: group.id, label: group.name })),
        { value: undefined, label: t('sessionForm.friendGame') },
      ]}
      value={value?.id}
      onChange={(groupId) => onChange(groups.find((group) => group.id === groupId))}
    />
  );
}

interface NewSessionFormProps {
  /** Without one, the form starts as a friend game. */
  initialGroup?: Group;
  /** The session to repeat. */
  source?: Session;
}

export function NewSessionForm({ initialGroup, source }: NewSessionFormProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const createSession = useApiCommand('createSession', { refreshesInBackground: true });
  const [group, setGroup] = useState(initialGroup);
  const [templateName, setTemplateName] = useState(findTemplateName(source));
  const rules = group?.rules ?? RULES_TEMPLATES[templateName];
  const scope = group ? { groupId: group.id } : { rules };
  const form = useApiForm({
    schema: createSessionFormSchema(now),
    defaultValues: source ? toRepeatFormInput(source, now) : createBlankFormInput(now),
    send: (values) => createSession.send({ body: { ...toPlan(values), ...scope } }),
    onSuccess: (session) => router.replace(`/sessions/${session.id}`),
  });
  useDiscardGuard(form);
  useGroupDefaults(form, source ? undefined : group?.id);

  return (
    <Screen
      title={t(group ? 'sessionForm.newSession' : 'sessionForm.newGame')}
      subtitle={source && t('sessionForm.repeats', { startAt: source.start })}
      parentHref="/"
      footer={
        <SubmitButton
          form={form}
          label={t(group ? 'sessionForm.createSession' : 'sessionForm.createGame')}
        />
      }
    >
      <GroupField value={group} onChange={setGroup} />
      <SessionFields form={form} rules={rules} />
      {!group && (
        <RulesTemplateField
          label={t('sessionForm.rules')}
          value={templateName}
          onChange={setTemplateName}
        />
      )}
    </Screen>
  );
}
