import type { Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { formatPersonName, useTranslation } from '@/i18n';
import { AccountPicker } from './AccountPicker';

interface MergePlayerPanelProps {
  groupId: string;
  player: Person;
  onMerged: () => void;
}

export function MergePlayerPanel({ groupId, player, onMerged }: MergePlayerPanelProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const confirm = useConfirm();
  const mergePlayer = useApiCommand('mergeNameOnlyPlayer');

  async function mergeIntoMember(member: Person): Promise<void> {
    const names = { name: player.displayName, memberName: formatPersonName(translator, member) };
    const isConfirmed = await confirm({
      title: t('nameOnlyPlayers.merge.title', names),
      message: t('nameOnlyPlayers.merge.message', names),
      confirmLabel: t('nameOnlyPlayers.merge.confirm'),
    });
    if (!isConfirmed) return;
    const input = { params: { id: player.id }, body: { userId: member.id } };
    const result = await mergePlayer.sendWithToast(input, t('nameOnlyPlayers.merge.done', names));
    if (result.ok) onMerged();
  }

  return (
    <>
      <Text color="quiet">{t('nameOnlyPlayers.merge.question', { name: player.displayName })}</Text>
      <AccountPicker groupId={groupId} onSelect={mergeIntoMember} />
    </>
  );
}
