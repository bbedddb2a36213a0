import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, EmptyState, FloatingButton, ListScreen, Pill, Row, Text } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const groups = usePagedQuery('listGroups', {});
  return (
    <ListScreen
      title={t('common.tabs.groups')}
      query={groups}
      getKey={(group) => group.id}
      renderItem={(group) => (
        <Card onPress={() => router.push(`/groups/${group.id}`)}>
          <Row>
            <Text grow variant="heading">
              {group.name}
            </Text>
            {group.role === 'admin' && <Pill tone="accent" label={t('groups.admin')} />}
          </Row>
          <Text variant="caption" color="quiet">
            {t('groups.memberCount', { count: group.memberCount })}
          </Text>
        </Card>
      )}
      emptyState={
        <EmptyState
          icon="users"
          title={t('groups.emptyTitle')}
          message={t('groups.emptyMessage')}
        />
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
