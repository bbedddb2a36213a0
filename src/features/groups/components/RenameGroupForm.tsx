import { endpoints, type Group } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, SubmitButton } from '@/components/inputs';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';
import { GroupNameField } from './GroupNameField';

interface RenameGroupFormProps {
  group: Group;
  onSaved: () => void;
}

export function RenameGroupForm({ group, onSaved }: RenameGroupFormProps): ReactNode {
  const { t } = useTranslation();
  const renameGroup = useApiCommand('renameGroup');
  const form = useApiForm({
    schema: endpoints.renameGroup.body,
    defaultValues: { name: group.name },
    send: (body) => renameGroup.send({ params: { id: group.id }, body }),
    onSuccess: onSaved,
  });
  return (
    <>
      <FormField form={form} name="name">
        {(field) => <GroupNameField {...field} onSubmitEditing={form.submit} />}
      </FormField>
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
