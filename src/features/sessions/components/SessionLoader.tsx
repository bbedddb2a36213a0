import type { Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { FailureState, QueryView, Screen, getUsableData } from '@/components/ui';
import { useRouteId } from '@/hooks/useRouteId';
import { useSession } from '@/hooks/useSession';

interface SessionLoaderProps {
  /** The header's title until there is a session to show. */
  title: string;
  isAdminOnly?: boolean;
  children: (session: Session) => ReactNode;
}

/** Renders the screen for the route's session, or its loading, error or no-permission state. */
export function SessionLoader({ title, isAdminOnly, children }: SessionLoaderProps): ReactNode {
  const query = useSession(useRouteId());
  const session = getUsableData(query);
  if (session && (!isAdminOnly || session.role === 'admin')) return children(session);
  return (
    <Screen title={title} parentHref={session ? `/sessions/${session.id}` : '/'}>
      <QueryView query={query} skeleton={isAdminOnly ? 'rows' : 'courts'}>
        {() => <FailureState failure={{ code: 'forbidden', status: 403 }} />}
      </QueryView>
    </Screen>
  );
}
