import { hasStarted, isActive, type Group, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  EmptyState,
  FloatingButton,
  Icon,
  IconButton,
  ListScreen,
  Pill,
  Row,
  Text,
} from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';

interface GroupCardProps {
  group: Group;
  nextSession: Session | undefined;
}

function GroupCard({ group, nextSession }: GroupCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card onPress={() => router.push(`/groups/${group.id}`)}>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="heading">{group.name}</Text>
          <Text variant="caption" color="quiet">
            {t('groups.memberCount', { count: group.memberCount })}
          </Text>
        </Column>
        {group.role === 'admin' && <Pill tone="accent" label={t('groups.admin')} />}
      </Row>
      {nextSession && (
        <Row>
          <Icon name="calendar" color="accent" size={16} />
          <Text variant="label" color="accent">
            {t('groups.nextSession', { startAt: nextSession.start })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const groups = usePagedQuery('listGroups', {});
  const comingSessions = usePagedQuery('listSessions', {}).data?.filter(
    (session) => isActive(session) && !hasStarted(session, now),
  );
  const pasteInvite = { label: t('groups.pasteInvite'), onPress: () => router.push('/join') };
  return (
    <ListScreen
      title={t('common.tabs.groups')}
      actions={Boolean(groups.data?.length) && <IconButton icon="link" {...pasteInvite} />}
      query={groups}
      getKey={(group) => group.id}
      renderItem={(group) => (
        <GroupCard
          group={group}
          nextSession={comingSessions?.find((session) => session.groupId === group.id)}
        />
      )}
      emptyState={
        <EmptyState icon="users" title={t('groups.emptyTitle')} message={t('groups.emptyMessage')}>
          <Button variant="outlined" icon="link" {...pasteInvite} />
        </EmptyState>
      }
      floatingButton={
        <FloatingButton
          label={t('groups.create')}
          isExtended={groups.data?.length === 0}
          onPress={() => router.push('/groups/new')}
        />
      }
    />
  );
}
