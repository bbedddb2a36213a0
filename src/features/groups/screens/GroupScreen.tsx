import type { Group } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, Button, EmptyState, ListScreen, Section } from '@/components/ui';
import { LatestAnnouncement } from '@/features/announcements/components/LatestAnnouncement';
import { SessionCard } from '@/features/sessions/components/SessionCard';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { GroupLoader } from '../components/GroupLoader';
import { GroupMenu } from '../components/GroupMenu';
import { GroupShortcuts } from '../components/GroupShortcuts';

function FirstInviteBanner({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Banner
      tone="accent"
      icon="user-plus"
      title={t('groups.firstInviteTitle')}
      message={t('groups.firstInviteMessage')}
    >
      <Button
        isCompact
        variant="outlined"
        label={t('invites.title')}
        onPress={() => router.push(`/groups/${groupId}/invites`)}
      />
    </Banner>
  );
}

function GroupOverview({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const sessions = usePagedQuery('listSessions', { query: { groupId: group.id } });
  const isAdmin = group.role === 'admin';
  return (
    <ListScreen
      title={group.name}
      subtitle={t('groups.memberCount', { count: group.memberCount })}
      parentHref="/groups"
      actions={<GroupMenu group={group} />}
      listHeader={
        <>
          <GroupShortcuts group={group} />
          {group.memberCount === 1 && <FirstInviteBanner groupId={group.id} />}
          <LatestAnnouncement audience={{ type: 'group', id: group.id }} />
          {Boolean(sessions.data?.length) && <Section title={t('groups.comingSessions')} />}
        </>
      }
      query={sessions}
      skeleton="courts"
      getKey={(session) => session.id}
      renderItem={(session) => <SessionCard session={session} />}
      emptyState={
        <EmptyState
          icon="calendar"
          title={t('groups.noSessionsTitle')}
          message={t(`groups.noSessionsMessage.${group.role}`)}
        />
      }
      footer={
        isAdmin && (
          <Button
            icon="plus"
            label={t('groups.newSession')}
            onPress={() => router.push(`/sessions/new?groupId=${group.id}`)}
          />
        )
      }
    />
  );
}

export function GroupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupLoader title={t('groups.loadingTitle')}>
      {(group) => <GroupOverview group={group} />}
    </GroupLoader>
  );
}
