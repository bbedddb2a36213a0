import type { Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { FailureState, QueryView, Screen, getUsableData } from '@/components/ui';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';
import { useSession } from '@/hooks/useSession';

interface RoleGateProps<Data> {
  query: ApiQuery<Data>;
  /** The header's title until there is data to show. */
  title: string;
  isAdminOnly?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a whole screen from a query, or a screen with its loading, error or no-permission state. */
export function RoleGate<Data extends { role: string }>({
  query,
  title,
  isAdminOnly,
  children,
}: RoleGateProps<Data>): ReactNode {
  const data = getUsableData(query);
  if (data && (!isAdminOnly || data.role === 'admin')) return children(data);
  return (
    <Screen title={title} parentHref="/">
      <QueryView query={query} skeleton={isAdminOnly ? 'rows' : 'courts'}>
        {() => <FailureState failure={{ code: 'forbidden', status: 403 }} />}
      </QueryView>
    </Screen>
  );
}

/** A `RoleGate` for the session that the route names. */
export function SessionLoader(props: Omit<RoleGateProps<Session>, 'query'>): ReactNode {
  return <RoleGate {...props} query={useSession(useRouteId())} />;
}
