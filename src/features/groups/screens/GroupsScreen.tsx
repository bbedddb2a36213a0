import type { Group } from '@arba/domain';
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
import { useTranslation } from '@/i18n';

function GroupCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card onPress={() => router.push(`/groups/${group.id}`)}>
      <Row>
        <Column grow gap="xs">
          <Text variant="heading">{group.name}</Text>
          <Row wrap>
            <Text variant="caption" color="quiet">
              {t('groups.memberCount', { count: group.memberCount })}
            </Text>
            {group.role === 'admin' && <Pill tone="accent" label={t('groups.admin')} />}
          </Row>
        </Column>
        <Icon name="chevron-right" color="quiet" />
      </Row>
    </Card>
  );
}

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const groups = usePagedQuery('listGroups', {});
  const pasteInvite = { label: t('groups.pasteInvite'), onPress: () => router.push('/join') };
  return (
    <ListScreen
      title={t('common.tabs.groups')}
      actions={Boolean(groups.data?.length) && <IconButton icon="link" {...pasteInvite} />}
      query={groups}
      getKey={(group) => group.id}
      renderItem={(group) => <GroupCard group={group} />}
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
