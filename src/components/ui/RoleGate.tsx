import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { FailureState, QueryView, getUsableData } from './QueryView';
import { Screen } from './Screen';
import type { SkeletonShape } from './Skeleton';

export interface RoleGateProps<Data> {
  query: ApiQuery<Data>;
  /** The header's title until there is data to show. */
  title: string;
  parentHref?: Href;
  skeleton?: SkeletonShape;
  isAdminOnly?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a whole screen from a query, or a screen with its loading, error or no-permission state. */
export function RoleGate<Data extends { role: string }>({
  query,
  title,
  parentHref = '/',
  skeleton,
  isAdminOnly,
  children,
}: RoleGateProps<Data>): ReactNode {
  const data = getUsableData(query);
  if (data && (!isAdminOnly || data.role === 'admin')) return children(data);
  return (
    <Screen title={title} parentHref={parentHref}>
      <QueryView query={query} skeleton={skeleton}>
        {() => <FailureState failure={{ code: 'forbidden', status: 403 }} />}
      </QueryView>
    </Screen>
  );
}
