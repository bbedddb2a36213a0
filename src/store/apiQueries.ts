import type {
  AnyInput,
  EndpointName,
  InputOf,
  Page,
  PagedEndpointName,
  PageItemOf,
  ResponseOf,
} from '@arba/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { callApi } from './callApi';
import type { Stores } from './createStores';
import { unwrapResult } from './queryClient';
import { findSnapshot } from './snapshots';
import type { ApiQueryKey } from './state';

type Cursor = string | null;

interface SeededOptions<Data> {
  queryKey: ApiQueryKey;
  initialData: () => Data | undefined;
  initialDataUpdatedAt: () => number | undefined;
}

interface ApiQueryOptions<Data> extends SeededOptions<Data> {
  queryFn: () => Promise<Data>;
}

interface PagedQueryOptions<Response> extends SeededOptions<InfiniteData<Response, Cursor>> {
  queryFn: (context: { pageParam: Cursor }) => Promise<Response>;
  initialPageParam: Cursor;
  getNextPageParam: (page: Response) => Cursor;
}

type PageOf<Name extends PagedEndpointName> = ResponseOf<Name> & Page<PageItemOf<Name>>;

async function fetchResponse<Name extends EndpointName>(
  stores: Stores,
  name: Name,
  input: InputOf<Name>,
): Promise<ResponseOf<Name>> {
  return unwrapResult(await callApi(stores, name, input));
}

/** Starts a query from the device's snapshot, if there is one. */
function seedFromSnapshot<Response, Data>(
  stores: Stores,
  queryKey: ApiQueryKey,
  toData: (response: Response) => Data,
): SeededOptions<Data> {
  return {
    queryKey,
    initialData() {
      const snapshot = findSnapshot(stores, queryKey);
      return snapshot && toData(snapshot.response as Response);
    },
    initialDataUpdatedAt: () => findSnapshot(stores, queryKey)?.updatedAtMs,
  };
}

export function getQueryOptions<Name extends EndpointName>(
  stores: Stores,
  name: Name,
  input: InputOf<Name>,
): ApiQueryOptions<ResponseOf<Name>> {
  return {
    ...seedFromSnapshot(
      stores,
      [name, input as AnyInput, 'single'],
      (response: ResponseOf<Name>) => response,
    ),
    queryFn: () => fetchResponse(stores, name, input),
  };
}

export function getPagedQueryOptions<Name extends PagedEndpointName>(
  stores: Stores,
  name: Name,
  input: InputOf<Name>,
): PagedQueryOptions<PageOf<Name>> {
  return {
    ...seedFromSnapshot(stores, [name, input as AnyInput, 'paged'], (page: PageOf<Name>) => ({
      pages: [page],
      pageParams: [null],
    })),
    queryFn: ({ pageParam }) => {
      const query = { ...(input as AnyInput).query, cursor: pageParam ?? undefined };
      return fetchResponse(stores, name, { ...input, query }) as Promise<PageOf<Name>>;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
