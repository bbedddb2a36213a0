import type {
  EndpointName,
  InputOf,
  PagedEndpointName,
  PageItemOf,
  ResponseOf,
} from '@arba/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiFailure } from '@/core/api';
import { getPagedQueryOptions, getQueryOptions } from '@/store/apiQueries';
import { useStores } from '@/store/useStores';

/** The part of a query's state that screens render from. */
export interface ApiQuery<Data> {
  data: Data | undefined;
  error: ApiFailure | null;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends ApiQuery<Item[]> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

interface QueryOptions {
  enabled?: boolean;
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  options?: QueryOptions,
): ApiQuery<ResponseOf<Name>> {
  return useQuery({ ...getQueryOptions(useStores(), name, input), ...options });
}

export function usePagedQuery<Name extends PagedEndpointName>(
  name: Name,
  input: InputOf<Name>,
  options?: QueryOptions,
): PagedQuery<PageItemOf<Name>> {
  const query = useInfiniteQuery({ ...getPagedQueryOptions(useStores(), name, input), ...options });
  const { error, isFetching, dataUpdatedAt, refetch, hasNextPage, fetchNextPage } = query;
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page): PageItemOf<Name>[] => page.items), [pages]);

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetchingNextPage) void fetchNextPage();
  }
  return { data, error, isFetching, dataUpdatedAt, refetch, hasNextPage, loadNextPage };
}
