import type { Group, Member } from '@arba/domain';
import type { ReactNode } from 'react';
import { PersonItem } from '@/components/lists';
import { Pill } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';

interface MemberItemProps {
  group: Group;
  member: Member;
  onSelect: (member: Member) => void;
}

function RolePill({ group, member }: Omit<MemberItemProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  if (member.userId === group.ownerId) return <Pill tone="accent" label={t('members.owner')} />;
  if (member.role === 'admin') return <Pill tone="accent" label={t('groups.admin')} />;
  return member.user.kind === 'nameOnly' && <Pill label={t('members.nameOnly')} />;
}

export function MemberItem({ group, member, onSelect }: MemberItemProps): ReactNode {
  const { t } = useTranslation();
  const { level } = member.user;
  const percent = member.reliability?.percent ?? null;
  const isSelf = useAccount().id === member.userId;
  const hasActions = !isSelf && (group.role === 'admin' || member.user.kind === 'account');
  return (
    <PersonItem
      person={member.user}
      subtitle={percent === null ? undefined : t('members.levelAndReliability', { level, percent })}
      detail={<RolePill group={group} member={member} />}
      onPress={hasActions ? () => onSelect(member) : undefined}
    />
  );
}
