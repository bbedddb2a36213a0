import type { Group, Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { formatPersonName, useTranslation } from '@/i18n';
import { AccountPicker } from './AccountPicker';

interface HandOverPanelProps {
  group: Group;
  onDone: () => void;
}

export function HandOverPanel({ group, onDone }: HandOverPanelProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const confirm = useConfirm();
  const handOver = useApiCommand('handOverGroup');

  async function transferOwnership(person: Person): Promise<void> {
    const name = formatPersonName(translator, person);
    const isConfirmed = await confirm({
      title: t('groups.handOver.title', { name }),
      message: t('groups.handOver.message'),
      confirmLabel: t('groups.handOver.confirm'),
    });
    if (!isConfirmed) return;
    const input = { params: { id: group.id }, body: { userId: person.id } };
    const result = await handOver.sendWithToast(input, t('groups.handOver.done', { name }));
    if (result.ok) onDone();
  }

  return (
    <>
      <Text color="quiet">{t('groups.handOver.question')}</Text>
      <AccountPicker
        groupId={group.id}
        excludedUserId={group.ownerId}
        onSelect={transferOwnership}
      />
    </>
  );
}
