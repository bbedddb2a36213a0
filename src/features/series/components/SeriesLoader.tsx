import type { Series } from '@arba/domain';
import type { ReactNode } from 'react';
import { RoleGate, type RoleGateProps } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';

/** A `RoleGate` for the series that the route names. */
export function SeriesLoader(props: Omit<RoleGateProps<Series>, 'query'>): ReactNode {
  const query = useApiQuery('getSeries', { params: { id: useRouteId() } });
  return <RoleGate parentHref="/groups" {...props} query={query} />;
}
