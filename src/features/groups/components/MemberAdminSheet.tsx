import type { Member } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Card, ListItem, Sheet } from '@/components/ui';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { formatPersonName, useTranslation } from '@/i18n';
import { RemoveMemberItem } from './RemoveMemberItem';

interface MemberAdminSheetProps {
  member: Member;
  onClose: () => void;
}

/** What an admin can do about another member who has an account. */
export function MemberAdminSheet({ member, onClose }: MemberAdminSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const confirm = useConfirm();
  const changeMemberRole = useApiCommand('changeMemberRole');
  const [isReporting, setIsReporting] = useState(false);
  const { groupId, userId, user } = member;
  const name = formatPersonName(translator, user);
  const newRole = member.role === 'admin' ? 'player' : 'admin';

  async function changeRole(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`members.changeRole.${newRole}.title`, { name }),
      message: t(`members.changeRole.${newRole}.message`),
      confirmLabel: t('members.changeRole.confirm'),
    });
    if (!isConfirmed) return;
    const result = await changeMemberRole.sendWithToast(
      { params: { id: groupId, userId }, body: { role: newRole } },
      t(`members.changeRole.${newRole}.done`, { name }),
    );
    if (result.ok) onClose();
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Card gap="none">
        <ListItem
          icon={newRole === 'admin' ? 'shield' : 'shield-off'}
          title={t(`members.changeRole.${newRole}.action`)}
          onPress={changeRole}
        />
        <ListItem
          icon="flag"
          title={t('moderation.reportOrBlock')}
          onPress={() => setIsReporting(true)}
        />
        <RemoveMemberItem groupId={groupId} person={user} onRemoved={onClose} />
      </Card>
      {isReporting && <ReportSheet person={user} onClose={() => setIsReporting(false)} />}
    </Sheet>
  );
}
