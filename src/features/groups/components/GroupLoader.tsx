import type { Group } from '@arba/domain';
import type { ReactNode } from 'react';
import { RoleGate, type RoleGateProps } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';

/** A `RoleGate` for the group that the route names. */
export function GroupLoader(props: Omit<RoleGateProps<Group>, 'query'>): ReactNode {
  const query = useApiQuery('getGroup', { params: { id: useRouteId() } });
  return <RoleGate parentHref="/groups" {...props} query={query} />;
}
