import type { Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { RoleGate, type RoleGateProps } from '@/components/ui';
import { useRouteId } from '@/hooks/useRouteId';
import { useSession } from '@/hooks/useSession';

/** A `RoleGate` for the session that the route names. */
export function SessionLoader(props: Omit<RoleGateProps<Session>, 'query'>): ReactNode {
  const skeleton = props.isAdminOnly ? 'rows' : 'courts';
  return <RoleGate skeleton={skeleton} {...props} query={useSession(useRouteId())} />;
}
