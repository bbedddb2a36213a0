import type { Group, Member } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/inputs';
import { EmptyState, ListScreen } from '@/components/ui';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useTranslation } from '@/i18n';
import { AddMembersButtons } from '../components/AddMembersButtons';
import { GroupLoader } from '../components/GroupLoader';
import { MemberAdminSheet } from '../components/MemberAdminSheet';
import { MemberItem } from '../components/MemberItem';
import { NameOnlyAdminSheet } from '../components/NameOnlyAdminSheet';
import { useMemberSearch } from '../hooks/useMemberSearch';

interface MemberSheetProps {
  group: Group;
  member: Member;
  onClose: () => void;
}

function MemberSheet({ group, member, onClose }: MemberSheetProps): ReactNode {
  if (group.role !== 'admin' || member.userId === group.ownerId) {
    return <ReportSheet person={member.user} onClose={onClose} />;
  }
  return member.user.kind === 'nameOnly' ? (
    <NameOnlyAdminSheet player={member.user} groupId={group.id} onClose={onClose} />
  ) : (
    <MemberAdminSheet member={member} onClose={onClose} />
  );
}

function MemberList({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { members, searchField } = useMemberSearch(group.id);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  return (
    <>
      <ListScreen
        title={t('members.title')}
        subtitle={t('groups.memberCount', { count: group.memberCount })}
        parentHref={`/groups/${group.id}`}
        listHeader={<SearchField {...searchField} />}
        query={members}
        getKey={(member) => member.userId}
        renderItem={(member) => (
          <MemberItem group={group} member={member} onSelect={setSelectedMember} />
        )}
        emptyState={
          <EmptyState
            icon="search"
            title={t('members.noMatchTitle')}
            message={t('members.noMatchMessage')}
          />
        }
        footer={group.role === 'admin' && <AddMembersButtons groupId={group.id} />}
      />
      {selectedMember && (
        <MemberSheet
          group={group}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupLoader title={t('members.title')}>{(group) => <MemberList group={group} />}</GroupLoader>
  );
}
