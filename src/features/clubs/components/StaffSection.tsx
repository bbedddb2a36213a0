import type { NamedItem } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  IconButton,
  ListItem,
  QueryView,
  Section,
  Sheet,
  ShowMoreButton,
} from '@/components/ui';
import { InvitePanel } from '@/features/invites/components/InvitePanel';
import { useApiCommand } from '@/hooks/useApiCommand';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';
import { useWorkplace } from '../hooks/useWorkplace';

function RemoveStaffButton({ member: { id: userId, name } }: { member: NamedItem }): ReactNode {
  const { t } = useTranslation();
  const { id } = useWorkplace();
  const confirm = useConfirm();
  const removeStaff = useApiCommand('removeClubStaff');
  const label = t('clubs.staff.remove', { name });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: label,
      message: t('clubs.staff.removeMessage'),
      confirmLabel: t('clubs.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeStaff.sendWithToast({ params: { id, userId } });
  }

  return <IconButton icon="user-minus" color="danger" label={label} onPress={confirmRemoval} />;
}

export function StaffSection(): ReactNode {
  const { t } = useTranslation();
  const { id } = useWorkplace();
  const staff = usePagedQuery('listClubStaff', { params: { id } });
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Section title={t('clubs.staff.title')}>
      <Card>
        <QueryView query={staff}>
          {(members) =>
            members.map((member) => (
              <ListItem
                key={member.id}
                icon="user"
                title={member.name}
                action={members.length > 1 && <RemoveStaffButton member={member} />}
              />
            ))
          }
        </QueryView>
        <ShowMoreButton query={staff} />
        <Button
          variant="outlined"
          icon="user-plus"
          label={t('clubs.staff.invite')}
          onPress={() => setIsInviting(true)}
        />
      </Card>
      {isInviting && (
        <Sheet title={t('clubs.staff.invite')} onClose={() => setIsInviting(false)}>
          <InvitePanel target={{ type: 'club', id }} />
        </Sheet>
      )}
    </Section>
  );
}
