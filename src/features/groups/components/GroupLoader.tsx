import type { Group } from '@arba/domain';
import type { ReactNode } from 'react';
import { FailureState, QueryView, Screen, getUsableData } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';

interface GroupLoaderProps {
  /** The header's title until there is a group to show. */
  title: string;
  isAdminOnly?: boolean;
  children: (group: Group) => ReactNode;
}

/** Renders the screen for the route's group, or its loading, error or no-permission state. */
export function GroupLoader({ title, isAdminOnly, children }: GroupLoaderProps): ReactNode {
  const query = useApiQuery('getGroup', { params: { id: useRouteId() } });
  const group = getUsableData(query);
  if (group && (!isAdminOnly || group.role === 'admin')) return children(group);
  return (
    <Screen title={title} parentHref={group ? `/groups/${group.id}` : '/groups'}>
      <QueryView query={query}>
        {() => <FailureState failure={{ code: 'forbidden', status: 403 }} />}
      </QueryView>
    </Screen>
  );
}
