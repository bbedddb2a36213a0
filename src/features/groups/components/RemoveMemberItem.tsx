import type { Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { ListItem } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { formatPersonName, useTranslation } from '@/i18n';

interface RemoveMemberItemProps {
  groupId: string;
  person: Person;
  onRemoved: () => void;
}

export function RemoveMemberItem({ groupId, person, onRemoved }: RemoveMemberItemProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const confirm = useConfirm();
  const removeMember = useApiCommand('removeMember');
  const name = formatPersonName(translator, person);

  async function removePerson(): Promise<void> {
    const hasAccount = person.kind === 'account';
    const isConfirmed = await confirm({
      title: t('members.remove.title', { name }),
      message: t(hasAccount ? 'members.remove.message' : 'members.remove.nameOnlyMessage'),
      confirmLabel: t('members.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const params = { id: groupId, userId: person.id };
    const result = await removeMember.sendWithToast({ params }, t('members.remove.done', { name }));
    if (result.ok) onRemoved();
  }

  return (
    <ListItem
      isDestructive
      icon="user-minus"
      title={t('members.remove.action')}
      onPress={removePerson}
    />
  );
}
