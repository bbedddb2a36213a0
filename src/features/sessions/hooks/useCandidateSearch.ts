import type { PageItemOf } from '@arba/domain';
import { useState } from 'react';
import { usePagedQuery, type PagedQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

interface CandidateSearch {
  search: string;
  onSearchChange: (search: string) => void;
  query: PagedQuery<PageItemOf<'listSessionCandidates'>>;
}

/** The props of a `PeopleSearch` among the members who are not on the session's list. */
export function useCandidateSearch(sessionId: string, { enabled = true } = {}): CandidateSearch {
  const [search, setSearch] = useState('');
  const input = { params: { id: sessionId }, query: { search: useDebouncedValue(search) } };
  const query = usePagedQuery('listSessionCandidates', input, { enabled });
  return { search, onSearchChange: setSearch, query };
}
