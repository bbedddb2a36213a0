import type { Member } from '@arba/domain';
import { useState } from 'react';
import type { TextFieldProps } from '@/components/inputs';
import { usePagedQuery, type PagedQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/i18n';

interface MemberSearch {
  members: PagedQuery<Member>;
  /** The props of the `SearchField` whose text filters `members`. */
  searchField: TextFieldProps;
}

export function useMemberSearch(groupId: string, kind?: 'account'): MemberSearch {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  return {
    members: usePagedQuery('listMembers', { params: { id: groupId }, query: { search, kind } }),
    searchField: { label: t('members.search'), value: searchText, onChange: setSearchText },
  };
}
