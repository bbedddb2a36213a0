import { useState, type ReactNode } from 'react';
import { ListItem } from '@/components/ui';
import { PeopleSearch } from '@/features/sessions/components/PeopleSearch';
import { PersonItem } from '@/features/sessions/components/PersonItem';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/i18n';

interface OtherPayeeItemProps {
  sessionId: string;
  onSelect: (userId: string) => void;
}

/** Expands into a search of the members who are not on the session's list. */
export function OtherPayeeItem({ sessionId, onSelect }: OtherPayeeItemProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [search, setSearch] = useState('');
  const candidates = usePagedQuery(
    'listSessionCandidates',
    { params: { id: sessionId }, query: { search: useDebouncedValue(search) } },
    { enabled: isExpanded },
  );
  if (!isExpanded) {
    return (
      <ListItem
        icon="search"
        title={t('split.payee.otherMember')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <PeopleSearch
      search={search}
      onSearchChange={setSearch}
      query={candidates}
      emptyMessage={t('split.payee.noOthers')}
      renderPerson={(person) => (
        <PersonItem key={person.id} person={person} onPress={() => onSelect(person.id)} />
      )}
    />
  );
}
